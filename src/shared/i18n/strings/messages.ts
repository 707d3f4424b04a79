import type { Translation } from '../translation';

export const en = {
  title: 'Messages',
  office: 'Management office',
  list: {
    new: 'New message',
    emptyTitle: 'No messages yet',
    emptyMessage:
      'Write to a neighbor or the management office. Only the two of you see it.',
    emptyAction: 'Find a member',
    ownPreview: 'You: {{body}}',
    unread: '{{count}} unread',
    pending: 'Pending',
    failed: 'Not sent',
    blocked: 'Blocked',
  },
  thread: {
    placeholder: 'Write a message',
    read: 'Read',
    missing_one: '{{count}} more message loads when you reconnect',
    missing_other: '{{count}} more messages load when you reconnect',
    emptyTitle: 'Say hello to {{name}}',
    emptyMessage: 'Only the two of you can see this conversation.',
    historyError: "Couldn't load earlier messages.",
    peerLeft: 'This person is no longer a member of the building.',
  },
  report: {
    action: 'Report message',
    description: 'The management office will see this message only.',
  },
  block: {
    block: 'Block',
    unblock: 'Unblock',
    confirmTitle: 'Block {{name}}?',
    confirmMessage:
      "You won't be able to message each other until you unblock them.",
    blocked: '{{name}} is blocked',
    unblocked: '{{name}} is unblocked',
    notice: "You blocked {{name}}. You can't message each other.",
  },
};

export const ko: Translation<typeof en> = {
  title: '메시지',
  office: '관리사무소',
  list: {
    new: '새 메시지',
    emptyTitle: '아직 메시지가 없습니다',
    emptyMessage:
      '이웃 입주사나 관리사무소에 메시지를 보내 보세요. 대화는 두 사람만 볼 수 있습니다.',
    emptyAction: '구성원 찾기',
    ownPreview: '나: {{body}}',
    unread: '읽지 않은 메시지 {{count}}개',
    pending: '전송 대기',
    failed: '전송 실패',
    blocked: '차단됨',
  },
  thread: {
    placeholder: '메시지 입력',
    read: '읽음',
    missing_other: '다시 연결되면 메시지 {{count}}개를 더 불러옵니다',
    emptyTitle: '{{name}}님에게 인사를 건네 보세요',
    emptyMessage: '이 대화는 두 사람만 볼 수 있습니다.',
    historyError: '이전 메시지를 불러오지 못했습니다.',
    peerLeft: '더 이상 이 건물의 구성원이 아닙니다.',
  },
  report: {
    action: '메시지 신고',
    description: '관리사무소에는 이 메시지만 전달됩니다.',
  },
  block: {
    block: '차단',
    unblock: '차단 해제',
    confirmTitle: '{{name}}님을 차단할까요?',
    confirmMessage: '차단을 해제할 때까지 서로 메시지를 보낼 수 없습니다.',
    blocked: '{{name}}님을 차단했습니다',
    unblocked: '{{name}}님의 차단을 해제했습니다',
    notice: '{{name}}님을 차단했습니다.\n서로 메시지를 보낼 수 없습니다.',
  },
};
