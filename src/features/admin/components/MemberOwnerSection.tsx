import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';

import type { Schemas } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import { ListRow, RowGroup } from '../../../shared/ui';
import { useRegisterFormat } from '../hooks/useRegisterFormat';
import { useOwner } from '../queries';

interface MemberOwnerSectionProps {
  membership: Schemas['Membership'];
  onUnlink: () => void;
}

export function MemberOwnerSection({
  membership: { id, name, ownerId },
  onUnlink,
}: MemberOwnerSectionProps) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();

  return (
    <RowGroup title={t('member.ownership')} footer={t('member.linkFooter')}>
      {ownerId === null ? (
        <ListRow
          icon={Link}
          tone="highlight"
          title={t('member.link')}
          onPress={() =>
            navigation.navigate('OwnerLink', { membershipId: id, name })
          }
        />
      ) : (
        <LinkedOwnerRow ownerId={ownerId} />
      )}
      {ownerId !== null && (
        <ListRow
          icon={Unlink}
          tone="neutral"
          title={t('member.unlink')}
          hasChevron={false}
          onPress={onUnlink}
        />
      )}
    </RowGroup>
  );
}

function LinkedOwnerRow({ ownerId }: { ownerId: string }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const { formatOwnedUnits } = useRegisterFormat();
  const { data: owner } = useOwner(ownerId);

  return (
    <ListRow
      icon={KeyRound}
      tone="highlight"
      title={owner?.name ?? t('owner.title')}
      subtitle={owner && formatOwnedUnits(owner.units)}
      onPress={() => navigation.navigate('OwnerForm', { ownerId })}
    />
  );
}
