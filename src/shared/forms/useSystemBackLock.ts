import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Disables the back gesture and Android's back button, so that a failed submit still has its form. */
export function useSystemBackLock(isLocked: boolean): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (!isLocked) {
      return;
    }
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => true,
      );
      return () => subscription.remove();
    }
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isLocked, navigation]);
}
