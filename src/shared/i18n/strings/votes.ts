import type { Translation } from '../translation';
import * as management from './voteManagement';

export const en = {
  title: 'Votes',
  new: 'New vote',
  filters: { open: 'Open', closed: 'Closed', draft: 'Drafts' },
  empty: {
    open: {
      title: 'No open votes',
      message: 'You’ll be notified when a vote opens.',
    },
    closed: {
      title: 'No closed votes yet',
      message: 'Results stay here after a vote ends.',
    },
    draft: {
      title: 'No drafts',
      message: 'Save a vote as a draft to finish it later.',
    },
    managerMessage:
      'Ask the owners to decide something, weighted by floor area.',
  },
  kinds: { area: 'Area vote', resolution: 'Legal resolution' },
  statuses: {
    draft: 'Draft',
    open: 'Open',
    closed: 'Closed',
    cancelled: 'Cancelled',
  },
  resolutionOptions: { for: 'For', against: 'Against', abstain: 'Abstain' },
  rules: {
    ordinary: {
      matter: 'Ordinary matter at a meeting',
      requirement: 'More than 1/2 of all owners and of all area',
      article: 'Condominium Act, art. 38(1)',
    },
    commonAreaChange: {
      matter: 'Changing a common area, at a meeting',
      requirement: 'At least 2/3 of all owners and of all area',
      article: 'Condominium Act, art. 15(1)',
    },
    bylaws: {
      matter: 'Setting or changing the bylaws',
      requirement: 'At least 3/4 of all owners and of all area',
      article: 'Condominium Act, art. 29(1)',
    },
    withoutMeeting: {
      matter: 'Deciding without a meeting',
      requirement: 'At least 3/4 of all owners and of all area',
      article: 'Condominium Act, art. 41(1)',
    },
    reconstruction: {
      matter: 'Rebuilding, or changing ownership rights',
      requirement: 'At least 4/5 of all owners and of all area',
      article: 'Condominium Act, art. 47(2) and 15-2(1)',
    },
  },
  ownerCount_one: '{{formattedCount}} owner',
  ownerCount_other: '{{formattedCount}} owners',
  card: {
    voted: 'You voted',
    notVoted: 'Your vote is needed',
    closesAt: 'Closes {{date}}',
    endedAt: 'Ended {{date}}',
  },
  detail: {
    title: 'Vote',
    deadline: 'Deadline',
    status: 'Status',
    participation: 'Participation by area',
    ballotCount: '{{cast}} of {{total}} owners',
    areaVoted: '{{percent}} of the area voted',
    howDecided: 'How it’s decided',
    areaRule: 'The leading option needs {{percent}} of the area that votes',
    areaRuleHint: 'A tie adopts nothing.',
    draft: 'Only managers can see this draft.',
    cancelled: 'The management office cancelled this vote. It has no result.',
    exclusions: 'Excluded owners',
  },
  power: {
    title: 'Your voting power',
    share: '{{percent}} of the total area',
    smallShare: 'Less than 0.1% of the total area',
    ownerCount: 'Your ballot counts as {{owners}}',
    unit: 'Unit {{unit}}',
    unitShare: 'Unit {{unit}} · {{numerator}}/{{denominator}} share',
    moreUnits: 'Show all {{total}} units',
  },
  ineligible: {
    title: 'You can’t vote on this',
    manager: 'Only unit owners vote. Managers run the vote.',
    notOwner:
      'Only people who owned a unit when this vote opened can vote. If you did, ask the management office to link your account.',
    excluded:
      'The management office excluded you as an interested party: {{reason}}',
    represented:
      'Co-owners vote through one representative, and another co-owner represents your unit.',
    noRepresentative:
      'Co-owners vote through one representative, and your unit had none when this vote opened. Ask the management office to set one for future votes.',
    alreadyCast:
      'A ballot for your units was already cast from another account.',
  },
  ballot: {
    choose: 'Choose one',
    options: 'Options',
    yours: 'Your ballot',
    cast: 'Cast ballot',
    confirmTitle: 'Vote “{{option}}”?',
    confirmMessage:
      'Your ballot counts for {{area}}. It is final and can’t be changed.',
    confirm: 'Confirm vote',
    recorded: 'Your ballot was recorded',
    app: 'Cast {{date}}\nCounts for {{area}}',
    paper: 'Paper ballot entered by the office {{date}}\nCounts for {{area}}',
    proxy:
      'Cast by your proxy {{name}}, entered by the office {{date}}\nCounts for {{area}}',
    areaPrivacy:
      'Nobody else is shown your choice, but this is not a secret ballot: an area can identify its owner.',
    resolutionPrivacy:
      'A resolution is a legal record. Your name and choice stay with the owner register, even if you delete your account.',
    liveTally:
      'Live results are on, so others may work out your choice as the totals change.',
    hiddenTally: 'Results appear when the vote closes.',
  },
  result: {
    title: 'Result',
    liveTitle: 'Live results',
    adopted: 'Adopted: {{option}}',
    notAdopted: 'Not adopted',
    areaAdopted:
      '“{{option}}” reached the required {{threshold}} of the area that voted.',
    areaBelowThreshold:
      '“{{option}}” led, but did not reach the required {{threshold}}.',
    resolutionAdopted: '“For” met the rule in both owners and area.',
    resolutionBelowThreshold: '“For” needed {{shortfall}}.',
    tie: 'The leading options are tied.',
    noBallots: 'No ballots were cast.',
    rounding:
      'The percentage shown is rounded up. The exact value is just under the threshold.',
    threshold: 'The marker shows the required {{percent}}.',
    strictThreshold: 'The marker shows {{percent}}, which “For” must exceed.',
    owners: 'Owners in favor',
    area: 'Area in favor',
    fractions: {
      owners: '{{part}} of {{total}} owners',
      area: '{{part}} of {{total}}',
    },
    moreOwners_one: '{{formattedCount}} more owner',
    moreOwners_other: '{{formattedCount}} more owners',
    moreArea: '{{area}} more',
    reached: 'Reached',
  },
  ...management.en,
};

export const ko: Translation<typeof en> = {
  title: '투표',
  new: '새 투표',
  filters: { open: '진행 중', closed: '종료', draft: '임시 저장' },
  empty: {
    open: {
      title: '진행 중인 투표가 없습니다',
      message: '투표가 시작되면 알려 드립니다.',
    },
    closed: {
      title: '종료된 투표가 없습니다',
      message: '투표가 끝나면 여기에서 결과를 볼 수 있습니다.',
    },
    draft: {
      title: '임시 저장한 투표가 없습니다',
      message: '임시 저장해 두면 나중에 이어서 작성할 수 있습니다.',
    },
    managerMessage: '전용면적에 비례해 소유자의 의견을 모아 보세요.',
  },
  kinds: { area: '면적 투표', resolution: '관리단 결의' },
  statuses: {
    draft: '임시 저장',
    open: '진행 중',
    closed: '종료',
    cancelled: '취소됨',
  },
  resolutionOptions: { for: '찬성', against: '반대', abstain: '기권' },
  rules: {
    ordinary: {
      matter: '관리단집회 일반 안건',
      requirement: '전체 구분소유자 및 의결권의 과반수',
      article: '집합건물법 제38조 제1항',
    },
    commonAreaChange: {
      matter: '공용부분 변경(집회)',
      requirement: '전체 구분소유자 및 의결권의 3분의 2 이상',
      article: '집합건물법 제15조 제1항',
    },
    bylaws: {
      matter: '관리규약 설정·변경',
      requirement: '전체 구분소유자 및 의결권의 4분의 3 이상',
      article: '집합건물법 제29조 제1항',
    },
    withoutMeeting: {
      matter: '집회 없는 서면·전자 결의',
      requirement: '전체 구분소유자 및 의결권의 4분의 3 이상',
      article: '집합건물법 제41조 제1항',
    },
    reconstruction: {
      matter: '재건축 또는 권리 변동',
      requirement: '전체 구분소유자 및 의결권의 5분의 4 이상',
      article: '집합건물법 제47조 제2항, 제15조의2 제1항',
    },
  },
  ownerCount_other: '{{formattedCount}}명',
  card: {
    voted: '투표 완료',
    notVoted: '투표해 주세요',
    closesAt: '{{date}} 마감',
    endedAt: '{{date}} 종료',
  },
  detail: {
    title: '투표',
    deadline: '마감',
    status: '상태',
    participation: '참여율(면적)',
    ballotCount: '{{total}}명 중 {{cast}}명 투표',
    areaVoted: '면적 기준 참여율 {{percent}}',
    howDecided: '의결 요건',
    areaRule: '최다 득표 선택지가 투표한 면적의 {{percent}} 이상',
    areaRuleHint: '동률이면 부결됩니다.',
    draft: '임시 저장한 투표는 관리자만 볼 수 있습니다.',
    cancelled: '관리사무소가 취소한 투표입니다. 결과는 집계되지 않습니다.',
    exclusions: '제외된 소유자',
  },
  power: {
    title: '나의 의결권',
    share: '전체 면적의 {{percent}}',
    smallShare: '전체 면적의 0.1% 미만',
    ownerCount: '구분소유자 {{owners}}으로 집계됩니다',
    unit: '{{unit}}호',
    unitShare: '{{unit}}호 · 지분 {{numerator}}/{{denominator}}',
    moreUnits: '{{total}}개 호실 모두 보기',
  },
  ineligible: {
    title: '이 투표에는 참여할 수 없습니다',
    manager: '투표는 호실 소유자만 할 수 있고, 관리자는 투표를 진행합니다.',
    notOwner:
      '투표 시작 시점의 호실 소유자만 투표할 수 있습니다. 소유자라면 관리사무소에 계정 연결을 요청하세요.',
    excluded: '이해관계인으로 의결에서 제외되었습니다. 사유: {{reason}}',
    represented:
      '공유 호실은 대표자 한 명이 투표하며, 다른 공유자가 대표자입니다.',
    noRepresentative:
      '공유 호실은 대표자 한 명이 투표하는데, 투표 시작 시점에 대표자가 없었습니다. 다음 투표를 위해 관리사무소에 대표자 지정을 요청하세요.',
    alreadyCast: '소유하신 호실의 의결권은 다른 계정에서 이미 행사되었습니다.',
  },
  ballot: {
    choose: '하나를 선택하세요',
    options: '선택지',
    yours: '나의 투표',
    cast: '투표하기',
    confirmTitle: '‘{{option}}’에 투표할까요?',
    confirmMessage:
      '의결권 {{area}}가 반영됩니다. 투표한 뒤에는 바꿀 수 없습니다.',
    confirm: '투표 확정',
    recorded: '투표가 접수되었습니다',
    app: '{{date}} 투표\n의결권 {{area}}',
    paper: '서면 투표, {{date}} 관리사무소 입력\n의결권 {{area}}',
    proxy: '대리인 {{name}} 투표, {{date}} 관리사무소 입력\n의결권 {{area}}',
    areaPrivacy:
      '선택 내용은 다른 사람에게 표시되지 않지만, 면적으로 소유자를 짐작할 수 있어 비밀 투표는 아닙니다.',
    resolutionPrivacy:
      '결의는 법적 기록입니다. 계정을 삭제해도 성명과 선택 내용은 소유자 명부와 함께 보관됩니다.',
    liveTally:
      '실시간 집계가 공개되어 있어, 수치 변화로 선택 내용을 짐작할 수 있습니다.',
    hiddenTally: '결과는 투표가 끝난 뒤 공개됩니다.',
  },
  result: {
    title: '결과',
    liveTitle: '실시간 집계',
    adopted: '가결: {{option}}',
    notAdopted: '부결',
    areaAdopted: '‘{{option}}’ 득표가 의결 기준({{threshold}})을 충족했습니다.',
    areaBelowThreshold:
      '‘{{option}}’ 득표가 가장 많지만 의결 기준({{threshold}})에 미치지 못했습니다.',
    resolutionAdopted: '구분소유자 수와 면적 모두 의결 요건을 충족했습니다.',
    resolutionBelowThreshold:
      '찬성이 의결 요건에 미치지 못했습니다({{shortfall}}).',
    tie: '최다 득표 선택지가 동률입니다.',
    noBallots: '투표한 사람이 없습니다.',
    rounding:
      '표시된 비율은 반올림한 값입니다. 정확한 값은 기준에 조금 못 미칩니다.',
    threshold: '세로선은 의결 기준({{percent}} 이상)입니다.',
    strictThreshold: '세로선은 의결 기준({{percent}} 초과)입니다.',
    owners: '찬성한 구분소유자',
    area: '찬성한 면적',
    fractions: {
      owners: '{{total}}명 중 {{part}}명',
      area: '{{total}} 중 {{part}}',
    },
    moreOwners_other: '{{formattedCount}}명 부족',
    moreArea: '{{area}} 부족',
    reached: '충족',
  },
  ...management.ko,
};
