import { View } from 'react-native';

import type { Schemas } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import { Badge } from '../../../shared/ui';

const ROLE_TONES = {
  manager: 'info',
  owner: 'highlight',
  tenant: 'neutral',
} as const;

/** Shows an approved member's role, and anyone else's status. */
export function MemberBadge({
  role,
  status,
}: Pick<Schemas['Membership'], 'role' | 'status'>) {
  const { t } = useTranslation(['admin', 'common']);
  return (
    <View>
      {status === 'approved' ? (
        <Badge tone={ROLE_TONES[role]} label={t(`common:roles.${role}`)} />
      ) : (
        <Badge
          tone={status === 'pending' ? 'warning' : 'danger'}
          label={t(`member.status.${status}`)}
        />
      )}
    </View>
  );
}
