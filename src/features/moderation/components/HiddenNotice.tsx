import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from '../../../shared/i18n';
import { Callout } from '../../../shared/ui';

export function HiddenNotice() {
  const { t } = useTranslation('moderation');
  return (
    <Callout
      tone="warning"
      icon={EyeOff}
      title={t('hidden.title')}
      message={t('hidden.message')}
    />
  );
}
