import { useTranslation } from '../../../shared/i18n';
import type { Conversation } from '../types';

export function usePeerLabels({ peer }: Conversation) {
  const { t } = useTranslation(['messages', 'common']);
  return {
    name: peer.name ?? t('common:deletedUser'),
    affiliation: peer.role === 'manager' ? t('office') : peer.companyName,
  };
}
