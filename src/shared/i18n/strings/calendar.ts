import type { Translation } from '../translation';

export const en = {
  today: 'Today',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',
  allDay: 'All day',
  fromTime: 'From {{time}}',
  untilTime: 'Until {{time}}',
  newEvent: 'New event',
  editEvent: 'Edit event',
  detailTitle: 'Event',
  note: 'Note',
  loadFailed: "Couldn't load this month",
  sources: {
    building: 'Building',
    personal: 'Personal',
    notice: 'Notice',
    vote: 'Vote',
  },
  kinds: { noticePublished: 'Notice posted', voteDeadline: 'Vote deadline' },
  empty: {
    title: 'Nothing scheduled',
    message: 'Add an event or pick another day.',
  },
  visibility: {
    personal: {
      title: 'Personal event',
      description: 'Only you can see this event.',
    },
    building: {
      title: 'Building event',
      description: 'Everyone in the building can see this event.',
    },
  },
  form: {
    title: 'Title',
    titlePlaceholder: { personal: 'Client meeting', building: 'Fire drill' },
    start: 'Starts',
    end: 'Ends',
    endBeforeStart: "The event can't end before it starts.",
    added: 'Event added',
  },
  delete: {
    action: 'Delete event',
    title: 'Delete this event?',
    personalMessage: 'It will be removed from your calendar.',
    buildingMessage: "It will be removed from everyone's calendar.",
    done: 'Event deleted',
  },
};

export const ko: Translation<typeof en> = {
  today: '오늘',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  itemCount_other: '일정 {{count}}개',
  allDay: '종일',
  fromTime: '{{time}}부터',
  untilTime: '{{time}}까지',
  newEvent: '일정 추가',
  editEvent: '일정 수정',
  detailTitle: '일정',
  note: '메모',
  loadFailed: '이 달의 일정을 불러오지 못했습니다',
  sources: { building: '건물', personal: '개인', notice: '공지', vote: '투표' },
  kinds: { noticePublished: '공지 게시', voteDeadline: '투표 마감' },
  empty: {
    title: '일정이 없습니다',
    message: '일정을 추가하거나 다른 날짜를 선택하세요.',
  },
  visibility: {
    personal: {
      title: '개인 일정',
      description: '나만 볼 수 있는 일정입니다.',
    },
    building: {
      title: '건물 일정',
      description: '건물의 모든 구성원에게 보이는 일정입니다.',
    },
  },
  form: {
    title: '제목',
    titlePlaceholder: { personal: '거래처 미팅', building: '소방 훈련' },
    start: '시작',
    end: '종료',
    endBeforeStart: '종료 일시는 시작 일시보다 빠를 수 없습니다.',
    added: '일정을 추가했습니다',
  },
  delete: {
    action: '일정 삭제',
    title: '이 일정을 삭제할까요?',
    personalMessage: '내 캘린더에서 삭제됩니다.',
    buildingMessage: '모든 구성원의 캘린더에서 삭제됩니다.',
    done: '일정을 삭제했습니다',
  },
};
