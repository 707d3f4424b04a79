import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsOnline } from '../../../shared/query';
import { useIsAppActive } from '../../../shared/services';
import type { Notice } from '../noticeTypes';
import { useMarkNoticeRead } from '../queries';

/** Marks an unread notice as read while its whole text is on screen. */
export function useReadMark(notice: Notice | undefined): void {
  const { mutate: markRead } = useMarkNoticeRead();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const unreadId =
    notice?.isUnread && !notice.isBodyTruncated ? notice.id : null;

  useEffect(() => {
    if (unreadId && isFocused && isAppActive && isOnline) {
      markRead(unreadId);
    }
  }, [unreadId, isFocused, isAppActive, isOnline, markRead]);
}
