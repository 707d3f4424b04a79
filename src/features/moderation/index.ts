export { HiddenNotice } from './components/HiddenNotice';
export { useContentMenu } from './hooks/useContentMenu';
export { useReportAction } from './hooks/useReportAction';
export { useOpenReportCount } from './queries';
export { ReportsScreen } from './screens/ReportsScreen';
