import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PreferencesProvider } from '../../shared/preferences';
import { QueryProvider } from '../../shared/query';
import { ServicesProvider, type Services } from '../../shared/services';
import { SessionProvider, SignInProvider } from '../../shared/session';
import { OverlayProvider } from '../../shared/ui';
import { AccountProviders } from './AccountProviders';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <PreferencesProvider>
              <SignInProvider>
                <QueryProvider>
                  <SessionProvider>
                    <AccountProviders>
                      <OverlayProvider>{children}</OverlayProvider>
                    </AccountProviders>
                  </SessionProvider>
                </QueryProvider>
              </SignInProvider>
            </PreferencesProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
