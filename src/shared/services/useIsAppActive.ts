import { useSyncExternalStore } from 'react';
import { useServices } from './ServicesProvider';

/** Returns whether the app is in the foreground. */
export function useIsAppActive(): boolean {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isActive);
}
