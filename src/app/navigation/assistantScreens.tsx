import { AssistantScreen } from '../../features/assistant';
import type { StackScreens } from '../../shared/navigation';

export const assistantScreens: StackScreens = { Assistant: AssistantScreen };
