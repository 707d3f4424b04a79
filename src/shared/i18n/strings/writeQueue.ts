import type { Translation } from '../translation';

export const en = {
  sending: 'Sending…',
  waiting: 'Waiting to send',
  photoMissing:
    'A photo is no longer on this phone. Edit the post and attach it again.',
  failed: {
    create: 'Not sent',
    update: 'Changes not saved',
    delete: 'Not deleted',
  },
  outbox: {
    title: 'Outbox',
    pendingCount_one: '{{count}} item is waiting to send',
    pendingCount_other: '{{count}} items are waiting to send',
    failedCount_one: "{{count}} item couldn't be sent",
    failedCount_other: "{{count}} items couldn't be sent",
    photoCount_one: '{{count}} photo',
    photoCount_other: '{{count}} photos',
    emptyTitle: 'Everything is sent',
    emptyMessage: 'What you write offline waits here until you reconnect.',
    kinds: {
      calendarEvent: 'Event',
      comment: 'Comment',
      message: 'Message',
      post: 'Post',
    },
    operations: { update: 'Edit', delete: 'Deletion' },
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
  photoMissing:
    '휴대폰에서 사진을 찾을 수 없습니다. 글을 수정해 다시 첨부해 주세요.',
  failed: {
    create: '보내지 못했습니다',
    update: '수정 내용을 저장하지 못했습니다',
    delete: '삭제하지 못했습니다',
  },
  outbox: {
    title: '전송 대기함',
    pendingCount_other: '{{count}}개 항목이 전송을 기다리고 있습니다',
    failedCount_other: '{{count}}개 항목을 보내지 못했습니다',
    photoCount_other: '사진 {{count}}장',
    emptyTitle: '모두 전송했습니다',
    emptyMessage:
      '오프라인에서 작성한 내용은 다시 연결될 때까지 여기에 보관됩니다.',
    kinds: {
      calendarEvent: '일정',
      comment: '댓글',
      message: '메시지',
      post: '게시글',
    },
    operations: { update: '수정', delete: '삭제' },
  },
  signOut: {
    title: '보내지 않고 로그아웃할까요?',
    message_other:
      '아직 보내지 못한 항목이 {{count}}개 있습니다. 지금 로그아웃하면 사라집니다.',
    confirm: '그래도 로그아웃',
  },
};
