import Building2 from 'lucide-react-native/icons/building-2';
import { useTranslation } from '../../../shared/i18n';
import type { SessionMembership } from '../../../shared/session';
import { Badge, ListRow } from '../../../shared/ui';

const TONE_BY_STATUS = {
  approved: 'info',
  pending: 'warning',
  rejected: 'neutral',
  removed: 'neutral',
} as const;

interface MembershipRowProps {
  membership: SessionMembership;
  isCurrent?: boolean;
  onPress?: () => void;
}

export function MembershipRow({
  membership: { building, role, status },
  isCurrent = false,
  onPress,
}: MembershipRowProps) {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <ListRow
      icon={Building2}
      tone={TONE_BY_STATUS[status]}
      title={building.name}
      subtitle={
        status === 'approved'
          ? t(`common:roles.${role}`)
          : t(`statuses.${status}`)
      }
      trailing={
        isCurrent && <Badge tone="info" label={t('buildingPicker.current')} />
      }
      hasChevron={onPress !== undefined && !isCurrent}
      onPress={onPress}
    />
  );
}
