import type { Translation } from '../translation';

export const en = {
  switcher: {
    label: '{{name}}, switch building',
    title: 'Your buildings',
    join: 'Join another building',
  },
  urgentNotice: 'Urgent notice',
  greeting: 'Hello, {{name}}',
  roleDescriptions: {
    manager: 'Management office',
    owner: 'Unit owner',
    tenant: 'Tenant member',
  },
  askAssistant: 'Ask about your building',
  shortcuts: {
    votes: 'Votes',
    directory: 'Directory',
    marketplace: 'Marketplace',
    members: 'Members',
    admin: 'Admin',
  },
  pending: {
    title_one: '{{count}} person is waiting to join',
    title_other: '{{count}} people are waiting to join',
    description: 'Review and approve',
  },
  openVotes: 'Open votes',
  pinned: {
    title: 'Pinned notices',
    empty: 'Nothing is pinned',
    memberHint: "The office's key notices appear here.",
    managerHint: 'Pin up to 3 notices to show them here.',
  },
  today: {
    title: "Today's events",
    empty: 'Nothing scheduled today',
    addEvent: 'Add an event',
  },
};

export const ko: Translation<typeof en> = {
  switcher: {
    label: '{{name}}, 건물 전환',
    title: '내 건물',
    join: '다른 건물 가입',
  },
  urgentNotice: '긴급 공지',
  greeting: '{{name}}님, 안녕하세요',
  roleDescriptions: {
    manager: '관리사무소',
    owner: '구분소유자',
    tenant: '입주사 구성원',
  },
  askAssistant: '건물에 대해 물어보세요',
  shortcuts: {
    votes: '투표',
    directory: '입주사',
    marketplace: '장터',
    members: '구성원',
    admin: '관리',
  },
  pending: {
    title_other: '가입 승인 대기 {{count}}명',
    description: '신청 내용을 확인하고 승인하세요',
  },
  openVotes: '진행 중인 투표',
  pinned: {
    title: '고정 공지',
    empty: '고정된 공지가 없습니다',
    memberHint: '관리사무소의 주요 공지가 여기에 표시됩니다.',
    managerHint: '공지를 3개까지 고정할 수 있습니다.',
  },
  today: {
    title: '오늘 일정',
    empty: '오늘은 일정이 없습니다',
    addEvent: '일정 추가하기',
  },
};
