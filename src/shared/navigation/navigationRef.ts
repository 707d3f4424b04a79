import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** Navigates from outside a screen, such as when a push notification is opened. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
