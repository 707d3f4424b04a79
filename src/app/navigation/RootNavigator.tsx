import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';

import { TimeZoneContext } from '../../shared/format';
import {
  navigationRef,
  type RootStackParamList,
  type RouteName,
} from '../../shared/navigation';
import { useOptionalBuilding, useSessionStage } from '../../shared/session';
import { useTheme } from '../../shared/ui';
import { CrashScreen } from './CrashScreen';
import { STAGE_SCREENS } from './stageScreens';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.card,
        text: colors.foreground,
        border: colors.border,
        notification: colors.destructive,
      },
    }),
    [scheme, colors],
  );
}

export function RootNavigator() {
  const theme = useNavigationTheme();
  const stage = useSessionStage();
  const building = useOptionalBuilding();
  const screens = Object.entries(STAGE_SCREENS[stage]) as [
    RouteName,
    ComponentType,
  ][];

  return (
    <TimeZoneContext.Provider value={building?.timeZone}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {/* The key discards the history and screen state of the previous stage or building. */}
      <ErrorBoundary
        key={building?.buildingId ?? stage}
        FallbackComponent={CrashScreen}
      >
        <NavigationContainer ref={navigationRef} theme={theme}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {screens.map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </ErrorBoundary>
    </TimeZoneContext.Provider>
  );
}
