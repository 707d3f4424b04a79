import type { Translation } from '../translation';

export const en = {
  sending: 'Sending…',
  waiting: 'Waiting to send',
  failed: {
    create: 'Not sent',
    update: 'Changes not saved',
    delete: 'Not deleted',
  },
  signOut: {
    title: 'Sign out without sending?',
    message_one:
      "{{count}} item hasn't been sent yet. It will be lost if you sign out now.",
    message_other:
      "{{count}} items haven't been sent yet. They will be lost if you sign out now.",
    confirm: 'Sign out anyway',
  },
};

export const ko: Translation<typeof en> = {
  sending: '보내는 중…',
  waiting: '전송 대기 중',
  failed: {
    create: '보내지 못했습니다',
    update: '수정 내용을 저장하지 못했습니다',
    delete: '삭제하지 못했습니다',
  },
  signOut: {
    title: '보내지 않고 로그아웃할까요?',
    message_other:
      '아직 보내지 못한 항목이 {{count}}개 있습니다. 지금 로그아웃하면 사라집니다.',
    confirm: '그래도 로그아웃',
  },
};
