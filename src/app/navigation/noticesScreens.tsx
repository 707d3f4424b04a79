import {
  NoticeDetailScreen,
  NoticeDraftsScreen,
  NoticeFormScreen,
} from '../../features/notices';
import type { StackScreens } from '../../shared/navigation';

export const noticesScreens: StackScreens = {
  NoticeDetail: NoticeDetailScreen,
  NoticeForm: NoticeFormScreen,
  NoticeDrafts: NoticeDraftsScreen,
};
