import { useMutation } from '@tanstack/react-query';
import { useTranslation } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useSession } from '../../../shared/session';
import { SwitchRow, useToast } from '../../../shared/ui';
import { useBiometry } from '../../auth';

export function BiometricToggle() {
  const { t } = useTranslation('settings');
  const toast = useToast();
  const { tokenStore } = useServices();
  const { token } = useSession();
  const { icon, isEnabled, isUnavailable, prompt, refetch } = useBiometry();

  const toggle = useMutation({
    async mutationFn(shouldEnable: boolean) {
      if (!shouldEnable) {
        await tokenStore.saveToken(token);
      } else if (!(await tokenStore.saveProtectedToken(token, prompt))) {
        toast.show(t('biometrics.notEnabled'));
      }
    },
    onError: error => toast.showError(error),
    onSettled: () => refetch(),
  });

  return (
    <SwitchRow
      icon={icon}
      title={t('biometrics.title')}
      subtitle={t(
        isUnavailable ? 'biometrics.unavailable' : 'biometrics.description',
      )}
      value={toggle.isPending ? toggle.variables : isEnabled}
      isDisabled={toggle.isPending || (isUnavailable && !isEnabled)}
      onChange={toggle.mutate}
    />
  );
}
