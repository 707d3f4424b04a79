import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { Callout } from '../../../shared/ui';
import { usePushPermission } from '../hooks/usePushPermission';

/** Renders nothing unless the OS blocks the app's notifications. */
export function PushPermissionHint() {
  const { t } = useTranslation('push');
  const { links } = useServices();
  if (usePushPermission() !== 'denied') {
    return null;
  }
  return (
    <Callout
      tone="warning"
      icon={BellOff}
      title={t('denied.title')}
      message={t('denied.message')}
      action={{ label: t('denied.action'), onPress: links.openAppSettings }}
    />
  );
}
