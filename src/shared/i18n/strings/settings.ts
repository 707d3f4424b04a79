import type { Translation } from '../translation';

export const en = {
  title: 'Settings',
  security: 'Security',
  building: 'Building',
  version: 'Madang {{version}}',
  passwordHint: "Enter your password to confirm it's you.",
  profile: {
    title: 'Profile',
    nameHint: 'Members of your buildings see this name.',
    emailHint: 'You sign in with this address.',
  },
  notifications: {
    title: 'Notifications',
    notifyNotices: 'Notices',
    notifyVotes: 'Votes',
    notifyMessages: 'Messages',
    footer: 'Urgent notices always notify you.',
  },
  biometrics: {
    title: 'Biometric unlock',
    description: 'When Madang starts',
    unavailable: 'No face or fingerprint is set up',
    notEnabled: "Biometric unlock wasn't turned on",
  },
  display: {
    title: 'Display',
    language: 'Language',
    appearance: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  changePassword: {
    title: 'Change password',
    message:
      "You'll stay signed in here and be signed out on your other devices.",
    currentPassword: 'Current password',
    action: 'Save password',
    saved: 'Password changed',
  },
  devices: {
    title: 'Signed-in devices',
    platforms: {
      ios: 'iPhone or iPad',
      android: 'Android device',
      unknown: 'Other device',
    },
    current: 'This device',
    lastUsed: 'Last used {{date}}',
    footer:
      "If you don't recognize a device, sign it out and change your password.",
    signOutOthers: 'Sign out other devices',
    signOutMessage:
      "You'll stay signed in here. Your other devices will ask for your password.",
    signOutAction: 'Sign them out',
    signedOut: 'Your other devices were signed out',
  },
  deleteAccount: {
    deleted: {
      title: 'Deleted for good',
      message:
        'Your profile, memberships, personal events and assistant questions.',
    },
    anonymized: {
      title: 'Kept without your name',
      message:
        'Posts and messages show "Deleted user". Your ballots still count.',
    },
    retained: {
      title: 'Kept by the building',
      message:
        'The owner register and ballots in legal resolutions, which are named records.',
    },
    deleteContent: 'Also delete my posts, comments and photos',
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: "This can't be undone.",
  },
};

export const ko: Translation<typeof en> = {
  title: '설정',
  security: '보안',
  building: '건물',
  version: '마당 {{version}}',
  passwordHint: '본인 확인을 위해 비밀번호를 입력해 주세요.',
  profile: {
    title: '내 정보',
    nameHint: '같은 건물의 회원에게 표시되는 이름입니다.',
    emailHint: '로그인에 사용하는 주소입니다.',
  },
  notifications: {
    title: '알림',
    notifyNotices: '공지',
    notifyVotes: '투표',
    notifyMessages: '메시지',
    footer: '긴급 공지는 설정과 관계없이 항상 알려 드립니다.',
  },
  biometrics: {
    title: '생체 인증',
    description: '앱을 시작할 때 사용',
    unavailable: '등록된 얼굴이나 지문 없음',
    notEnabled: '생체 인증을 켜지 못했습니다',
  },
  display: {
    title: '화면',
    language: '언어',
    appearance: '화면 모드',
    system: '기기 설정',
    light: '라이트',
    dark: '다크',
  },
  changePassword: {
    title: '비밀번호 변경',
    message: '비밀번호를 바꾸면 이 기기를 제외한 모든 기기에서 로그아웃됩니다.',
    currentPassword: '현재 비밀번호',
    action: '변경하기',
    saved: '비밀번호를 변경했습니다',
  },
  devices: {
    title: '로그인된 기기',
    platforms: {
      ios: 'iPhone 또는 iPad',
      android: 'Android 기기',
      unknown: '기타 기기',
    },
    current: '현재 기기',
    lastUsed: '최근 사용: {{date}}',
    footer: '모르는 기기가 있다면 로그아웃한 뒤 비밀번호를 변경해 주세요.',
    signOutOthers: '다른 기기 로그아웃',
    signOutMessage: '이 기기를 제외한 모든 기기에서 로그아웃됩니다.',
    signOutAction: '모두 로그아웃',
    signedOut: '다른 기기에서 로그아웃했습니다',
  },
  deleteAccount: {
    deleted: {
      title: '삭제되는 정보',
      message: '회원 정보, 건물 가입 내역, 개인 일정, AI 도우미 질문',
    },
    anonymized: {
      title: '익명으로 남는 정보',
      message:
        '게시글과 메시지는 ‘탈퇴한 사용자’로 표시되고, 투표 결과는 그대로 유지됩니다.',
    },
    retained: {
      title: '건물에서 보관하는 정보',
      message: '구분소유자 명부와 법정 결의의 기명 투표 기록',
    },
    deleteContent: '내 게시글, 댓글, 사진도 함께 삭제',
    action: '탈퇴하기',
    confirmTitle: '정말 탈퇴하시겠습니까?',
    confirmMessage: '탈퇴한 계정은 되돌릴 수 없습니다.',
  },
};
