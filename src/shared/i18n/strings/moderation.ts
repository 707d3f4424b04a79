import type { Translation } from '../translation';

export const en = {
  kinds: {
    post: 'Post',
    comment: 'Comment',
    listing: 'Listing',
    message: 'Message',
  },
  report: {
    action: 'Report',
    title: 'Why are you reporting this?',
    sent: 'Reported to the management office',
  },
  reasons: {
    spam: 'Spam or advertising',
    harassment: 'Harassment or abuse',
    inappropriate: 'Inappropriate content',
    privacy: 'Exposes personal information',
    misleading: 'False or misleading',
    other: 'Something else',
  },
  decisions: { hide: 'Hide', restore: 'Restore', dismiss: 'Dismiss' },
  outcomes: {
    hide: 'Hidden from members',
    restore: 'Visible to members again',
    dismiss: 'Report dismissed',
  },
  confirmHide: {
    title: 'Hide this from members?',
    message:
      'The author will see that it was hidden. You can restore it from Reports.',
  },
  confirmDelete: {
    post: 'Delete this post and its comments?',
    comment: 'Delete this comment?',
    listing: 'Delete this listing?',
    message: "This can't be undone.",
  },
  hidden: {
    title: 'Hidden by the management office',
    message: "Other members can't see this.",
  },
  queue: {
    title: 'Reports',
    view: 'View',
    manageSender: 'Manage sender',
    noReports: 'Nobody reported this.',
    moreReports_one: 'and {{count}} more report',
    moreReports_other: 'and {{count}} more reports',
  },
  statuses: {
    open: {
      label: 'To review',
      emptyTitle: 'Nothing to review',
      emptyMessage:
        'Posts, comments, listings and messages that members report appear here.',
    },
    hidden: {
      label: 'Hidden',
      emptyTitle: 'Nothing is hidden',
      emptyMessage: 'Anything you hide stays here, so you can restore it.',
    },
    closed: {
      label: 'Closed',
      emptyTitle: 'No closed reports',
      emptyMessage: 'Dismissed reports and restored content appear here.',
    },
  },
};

export const ko: Translation<typeof en> = {
  kinds: {
    post: '게시글',
    comment: '댓글',
    listing: '서비스',
    message: '메시지',
  },
  report: {
    action: '신고',
    title: '신고 사유를 선택해 주세요',
    sent: '관리사무소에 신고했습니다',
  },
  reasons: {
    spam: '스팸·광고',
    harassment: '욕설·괴롭힘',
    inappropriate: '부적절한 내용',
    privacy: '개인정보 노출',
    misleading: '허위 정보',
    other: '기타',
  },
  decisions: { hide: '숨기기', restore: '복구', dismiss: '문제없음' },
  outcomes: {
    hide: '숨김 처리했습니다',
    restore: '다시 공개했습니다',
    dismiss: '신고를 종결했습니다',
  },
  confirmHide: {
    title: '이 내용을 숨길까요?',
    message:
      '작성자에게는 숨김 처리되었다고 표시됩니다. 신고 관리에서 복구할 수 있습니다.',
  },
  confirmDelete: {
    post: '게시글과 댓글을 모두 삭제할까요?',
    comment: '댓글을 삭제할까요?',
    listing: '이 서비스를 삭제할까요?',
    message: '삭제하면 되돌릴 수 없습니다.',
  },
  hidden: {
    title: '관리사무소에서 숨김 처리했습니다',
    message: '다른 구성원에게는 보이지 않습니다.',
  },
  queue: {
    title: '신고 관리',
    view: '원문 보기',
    manageSender: '보낸 사람 관리',
    noReports: '접수된 신고가 없습니다.',
    moreReports_other: '외 {{count}}건',
  },
  statuses: {
    open: {
      label: '검토 대기',
      emptyTitle: '검토할 신고가 없습니다',
      emptyMessage: '신고된 게시글, 댓글, 서비스, 메시지가 여기에 표시됩니다.',
    },
    hidden: {
      label: '숨김',
      emptyTitle: '숨긴 내용이 없습니다',
      emptyMessage: '숨긴 내용은 여기에서 복구할 수 있습니다.',
    },
    closed: {
      label: '종결',
      emptyTitle: '종결된 신고가 없습니다',
      emptyMessage: '문제없음으로 처리했거나 복구한 내용이 여기에 표시됩니다.',
    },
  },
};
