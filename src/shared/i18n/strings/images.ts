import type { Translation } from '../translation';

export const en = {
  add: 'Add photo',
  remove: 'Remove photo {{position}}',
  uploading: 'Uploading photos…',
  denied: {
    title: 'Photo access is off',
    message:
      "To attach photos, allow Madang to access them in your phone's settings.",
    action: 'Open settings',
  },
  errors: {
    failed: "Your photos couldn't be opened. Please try again.",
    unreadable: "This file isn't a photo, or it's damaged. Choose another one.",
    tooLarge: 'This photo is larger than 10 MB. Choose a smaller one.',
  },
};

export const ko: Translation<typeof en> = {
  add: '사진 추가',
  remove: '{{position}}번째 사진 삭제',
  uploading: '사진을 올리는 중…',
  denied: {
    title: '사진 접근이 꺼져 있습니다',
    message:
      '사진을 첨부하려면 휴대폰 설정에서 마당의 사진 접근을 허용해 주세요.',
    action: '설정 열기',
  },
  errors: {
    failed: '사진을 불러오지 못했습니다. 다시 시도해 주세요.',
    unreadable: '사진이 아니거나 손상된 파일입니다. 다른 사진을 선택해 주세요.',
    tooLarge: '사진 용량이 10MB를 넘습니다. 더 작은 사진을 선택해 주세요.',
  },
};
