import type { Translation } from '../translation';

export const en = {
  title: 'Assistant',
  remaining_one: '{{count}} question left today',
  remaining_other: '{{count}} questions left today',
  placeholder: 'Ask about your building',
  ask: 'Ask',
  welcome: {
    title: 'Ask about {{building}}',
    message:
      'Answers come from notices, board posts, companies and your calendar, with links to the sources.',
  },
  suggestionsTitle: 'Try asking',
  suggestions: {
    calendar: "What's on this week?",
    water: 'When is the water shut off?',
    parking: 'How much is visitor parking?',
    vote: 'When does the vote close?',
    directory: 'Who is on the 5th floor?',
  },
  question: 'You asked: {{question}}',
  searching: 'Looking for an answer',
  sources: {
    notice: 'Notice: {{title}}',
    post: 'Board post: {{title}}',
    company: 'Company: {{title}}',
    event: 'Event: {{title}}',
    vote: 'Vote: {{title}}',
  },
  historyError: "Earlier questions couldn't be loaded.",
  limit: {
    title: "That's all for today",
    message: "You've asked today's {{limit}} questions. Ask again tomorrow.",
  },
};

export const ko: Translation<typeof en> = {
  title: 'AI 도우미',
  remaining_other: '오늘 남은 질문 {{count}}개',
  placeholder: '건물에 대해 물어보세요',
  ask: '질문하기',
  welcome: {
    title: '{{building}}에 대해 물어보세요',
    message:
      '공지, 게시글, 입주사, 내 일정에서 답을 찾아 출처와 함께 알려 드립니다.',
  },
  suggestionsTitle: '이렇게 물어보세요',
  suggestions: {
    calendar: '이번 주 일정 알려 줘',
    water: '단수는 언제예요?',
    parking: '방문 주차 요금은 얼마예요?',
    vote: '투표는 언제 마감돼요?',
    directory: '5층에 어떤 회사가 있어요?',
  },
  question: '내 질문: {{question}}',
  searching: '답을 찾는 중',
  sources: {
    notice: '공지: {{title}}',
    post: '게시글: {{title}}',
    company: '입주사: {{title}}',
    event: '일정: {{title}}',
    vote: '투표: {{title}}',
  },
  historyError: '이전 질문을 불러오지 못했습니다.',
  limit: {
    title: '오늘 질문을 모두 사용했습니다',
    message: '하루에 {{limit}}개까지 질문할 수 있습니다. 내일 다시 물어보세요.',
  },
};
