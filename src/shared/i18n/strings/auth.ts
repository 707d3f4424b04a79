import type { Translation } from '../translation';

export const en = {
  appName: 'Madang',
  tagline: 'Notices, votes and neighbors in your building.',
  signOut: 'Sign out',
  deleteAccount: 'Delete account',
  signedInAs: 'Signed in as {{email}}',
  fields: {
    name: 'Name',
    email: 'Email',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{minLength}} characters.',
    joinCode: 'Building join code',
    joinCodeHint: 'The management office gives you this code.',
    companyName: 'Company name (optional)',
    code: 'Reset code',
  },
  signIn: {
    action: 'Sign in',
    forgotPassword: 'Forgot password?',
    newHere: 'New to your building?',
    createAccount: 'Create an account',
    reasons: {
      expired: 'You were signed out. Sign in again to continue.',
      biometricsFailed: "We couldn't recognize you. Enter your password.",
      biometricsUnavailable:
        "Biometric unlock isn't available right now. Enter your password.",
    },
  },
  unlock: {
    title: 'Welcome back, {{name}}',
    message: 'Use your face or fingerprint to continue.',
    prompt: 'Unlock Madang',
    action: 'Unlock with biometrics',
    usePassword: 'Use password instead',
    passwordHint:
      'This turns biometric unlock off. You can turn it on again in Settings.',
    failed_one: 'Not recognized. {{count}} try left.',
    failed_other: 'Not recognized. {{count}} tries left.',
  },
  signUp: {
    title: 'Create an account',
    message:
      'You can start using Madang once the management office approves your request.',
    action: 'Sign up',
  },
  forgotPassword: {
    title: 'Forgot password',
    message:
      "Enter your account's email and we'll send you a code to set a new password.",
    action: 'Send code',
    haveCode: 'I already have a code',
  },
  resetPassword: {
    title: 'Set a new password',
    message:
      "Enter the code for {{email}}. If you asked for one and it hasn't arrived, check the address and your spam folder.",
    action: 'Save and sign in',
    resend: 'Send a new code',
    resent: 'New code requested',
  },
  statuses: {
    pending: 'Request sent',
    rejected: 'Not approved',
    removed: 'Membership ended',
  },
  waiting: {
    pending: {
      title: 'Waiting for approval',
      message:
        "The management office has your request. Madang opens as soon as they approve it, and we'll email you too.",
    },
    rejected: {
      title: "Your request wasn't approved",
      message:
        'If this is a mistake, contact the management office and apply again.',
    },
    removed: {
      title: 'You no longer have access',
      message:
        'If this is a mistake, contact the management office. You can also join another building.',
    },
    applyAgain: 'Apply with a join code',
  },
  buildingPicker: {
    title: 'Choose a building',
    message: 'You can switch at any time from Home.',
    switchTitle: 'Switch building',
    current: 'Current',
  },
  join: {
    title: 'Join another building',
    formTitle: 'Join a building',
    message:
      "The building's management office reviews your request, and we email you their answer.",
    action: 'Send request',
    sent: 'Your request was sent',
  },
  office: {
    title: 'Management office',
    call: 'Call',
    email: 'Send an email',
    hours: 'Office hours',
    noApp: 'No app on this device can open this.',
  },
};

export const ko: Translation<typeof en> = {
  appName: '마당',
  tagline: '우리 건물의 공지, 투표, 이웃 소식을 한곳에서',
  signOut: '로그아웃',
  deleteAccount: '회원 탈퇴',
  signedInAs: '로그인 계정: {{email}}',
  fields: {
    name: '이름',
    email: '이메일',
    password: '비밀번호',
    newPassword: '새 비밀번호',
    passwordHint: '{{minLength}}자 이상 입력해 주세요.',
    joinCode: '건물 가입 코드',
    joinCodeHint: '관리사무소에서 안내받은 코드를 입력해 주세요.',
    companyName: '회사명 (선택)',
    code: '인증번호',
  },
  signIn: {
    action: '로그인',
    forgotPassword: '비밀번호를 잊으셨나요?',
    newHere: '마당이 처음이신가요?',
    createAccount: '회원가입',
    reasons: {
      expired: '로그아웃되었습니다. 다시 로그인해 주세요.',
      biometricsFailed: '생체 인증에 실패했습니다. 비밀번호를 입력해 주세요.',
      biometricsUnavailable:
        '지금은 생체 인증을 사용할 수 없습니다. 비밀번호를 입력해 주세요.',
    },
  },
  unlock: {
    title: '{{name}} 님, 반갑습니다',
    message: '얼굴이나 지문으로 인증해 주세요.',
    prompt: '마당 잠금 해제',
    action: '생체 인증으로 로그인',
    usePassword: '비밀번호로 로그인',
    passwordHint:
      '비밀번호로 로그인하면 생체 인증이 꺼집니다. 설정에서 다시 켤 수 있습니다.',
    failed_other: '인식하지 못했습니다. {{count}}회 더 시도할 수 있습니다.',
  },
  signUp: {
    title: '회원가입',
    message: '가입 신청 후 관리사무소의 승인을 받으면 이용할 수 있습니다.',
    action: '가입 신청',
  },
  forgotPassword: {
    title: '비밀번호 찾기',
    message:
      '가입한 이메일을 입력하시면 비밀번호 재설정 인증번호를 보내 드립니다.',
    action: '인증번호 받기',
    haveCode: '이미 인증번호가 있습니다',
  },
  resetPassword: {
    title: '비밀번호 재설정',
    message:
      '{{email}} 계정의 인증번호를 입력해 주세요. 메일이 오지 않으면 주소와 스팸함을 확인해 주세요.',
    action: '저장하고 로그인',
    resend: '인증번호 다시 받기',
    resent: '인증번호를 다시 요청했습니다',
  },
  statuses: { pending: '신청 완료', rejected: '반려됨', removed: '이용 종료' },
  waiting: {
    pending: {
      title: '승인을 기다리고 있습니다',
      message:
        '관리사무소에 가입 신청이 접수되었습니다. 승인되면 바로 이용할 수 있으며, 이메일로도 알려 드립니다.',
    },
    rejected: {
      title: '가입 신청이 반려되었습니다',
      message: '관리사무소에 문의한 뒤 다시 신청할 수 있습니다.',
    },
    removed: {
      title: '건물 이용이 종료되었습니다',
      message:
        '착오가 있다면 관리사무소에 문의해 주세요. 다른 건물에 가입할 수도 있습니다.',
    },
    applyAgain: '가입 코드로 다시 신청',
  },
  buildingPicker: {
    title: '건물을 선택해 주세요',
    message: '홈 화면에서 언제든 바꿀 수 있습니다.',
    switchTitle: '건물 전환',
    current: '현재',
  },
  join: {
    title: '다른 건물 가입',
    formTitle: '건물 가입',
    message:
      '해당 건물의 관리사무소에서 신청을 확인하면 결과를 이메일로 알려 드립니다.',
    action: '가입 신청',
    sent: '가입 신청을 보냈습니다',
  },
  office: {
    title: '관리사무소',
    call: '전화 걸기',
    email: '이메일 보내기',
    hours: '운영 시간',
    noApp: '이 기기에는 연결할 수 있는 앱이 없습니다.',
  },
};
