import type { Translation } from '../translation';

export const en = {
  channels: { notice: 'Notice', vote: 'Vote', message: 'New message' },
  denied: {
    title: 'Notifications are off',
    message:
      "Allow them in your phone's settings to hear about urgent notices right away. Unread badges still work.",
    action: 'Open settings',
  },
};

export const ko: Translation<typeof en> = {
  channels: { notice: '공지', vote: '투표', message: '새 메시지' },
  denied: {
    title: '알림이 꺼져 있습니다',
    message:
      '긴급 공지를 바로 받으려면 휴대폰 설정에서 알림을 허용해 주세요. 앱 안의 새 소식 표시는 계속 보입니다.',
    action: '설정 열기',
  },
};
