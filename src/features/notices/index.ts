export { NoticeCard } from './components/NoticeCard';
export { useUnreadNoticeCount } from './queries';
export { NoticeDetailScreen } from './screens/NoticeDetailScreen';
export { NoticeDraftsScreen } from './screens/NoticeDraftsScreen';
export { NoticeFormScreen } from './screens/NoticeFormScreen';
export { NoticesScreen } from './screens/NoticesScreen';
