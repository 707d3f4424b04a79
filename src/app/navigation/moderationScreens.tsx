import { ReportsScreen } from '../../features/moderation';
import type { StackScreens } from '../../shared/navigation';

export const moderationScreens: StackScreens = {
  Reports: ReportsScreen,
};
