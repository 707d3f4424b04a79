import type { Translation } from '../translation';

export const en = {
  buildingSection: 'Your building',
  votes: { title: 'Votes', description: 'Decisions and their results' },
  directory: { title: 'Directory', description: 'Companies and people here' },
  marketplace: {
    title: 'Marketplace',
    description: 'Services from your neighbors',
  },
  assistant: {
    title: 'Assistant',
    description: 'Quick answers about the building',
  },
  admin: { title: 'Admin', description: 'Members, units and reports' },
  settings: {
    title: 'Settings',
    description: 'Notifications, language and account',
  },
};

export const ko: Translation<typeof en> = {
  buildingSection: '우리 건물',
  votes: { title: '투표', description: '진행 중인 안건과 결과' },
  directory: { title: '입주사', description: '건물 안의 기업과 구성원' },
  marketplace: { title: '장터', description: '이웃 기업이 제공하는 서비스' },
  assistant: { title: 'AI 도우미', description: '건물에 대해 바로 물어보기' },
  admin: { title: '관리', description: '회원, 호실, 신고 관리' },
  settings: { title: '설정', description: '알림, 언어, 계정' },
};
