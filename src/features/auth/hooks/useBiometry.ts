import { useQuery } from '@tanstack/react-query';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useMemo } from 'react';
import { useTranslation } from '../../../shared/i18n';
import { useServices, type BiometricPrompt } from '../../../shared/services';

/** Reads the device's biometric state, again on each return from the OS settings. */
export function useBiometry() {
  const { t } = useTranslation(['auth', 'common']);
  const { tokenStore } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['biometry'],
    queryFn: async () => ({
      type: await tokenStore.getBiometryType(),
      isEnabled: await tokenStore.hasProtectedToken(),
    }),
    networkMode: 'always',
    staleTime: 0,
  });
  const prompt = useMemo<BiometricPrompt>(
    () => ({ title: t('unlock.prompt'), cancelLabel: t('common:cancel') }),
    [t],
  );

  return {
    isUnavailable: data?.type === null,
    isEnabled: data?.isEnabled ?? false,
    icon: data?.type === 'face' ? ScanFace : FingerprintPattern,
    prompt,
    refetch,
  };
}
