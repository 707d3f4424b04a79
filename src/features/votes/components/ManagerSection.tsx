import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from '../../../shared/i18n';
import { ListRow, RowGroup } from '../../../shared/ui';
import { useManagerActions } from '../hooks/useManagerActions';
import type { Vote } from '../types';

export function ManagerSection({ vote }: { vote: Vote }) {
  const { t } = useTranslation('votes');
  const navigation = useNavigation();
  const { endVote, emailReport } = useManagerActions(vote.id);
  const isOpen = vote.status === 'open';
  const isClosed = vote.status === 'closed';
  const participationHint = t(
    vote.kind === 'resolution'
      ? 'manage.participationResolutionHint'
      : 'manage.participationHint',
  );

  return (
    <>
      {vote.exclusions.length > 0 && (
        <RowGroup title={t('detail.exclusions')}>
          {vote.exclusions.map(exclusion => (
            <ListRow
              key={exclusion.ownerId}
              title={exclusion.ownerName}
              subtitle={exclusion.reason}
            />
          ))}
        </RowGroup>
      )}
      {vote.status !== 'cancelled' && (
        <RowGroup title={t('manage.title')}>
          {(isOpen || isClosed) && (
            <ListRow
              icon={Users}
              title={t('manage.participation')}
              subtitle={isOpen ? participationHint : undefined}
              onPress={() =>
                navigation.navigate('VoteElectorate', { voteId: vote.id })
              }
            />
          )}
          {isClosed && (
            <ListRow
              icon={Mail}
              title={t('manage.report')}
              subtitle={t('manage.reportHint')}
              hasChevron={false}
              onPress={emailReport}
            />
          )}
          {isOpen && (
            <ListRow
              icon={Flag}
              tone="neutral"
              title={t('manage.close.action')}
              hasChevron={false}
              onPress={() => endVote('close')}
            />
          )}
          {isOpen && (
            <ListRow
              icon={Ban}
              title={t('manage.cancel.action')}
              isDestructive
              onPress={() => endVote('cancel')}
            />
          )}
          {vote.status === 'draft' && (
            <ListRow
              icon={Trash}
              title={t('manage.delete.action')}
              isDestructive
              onPress={() => endVote('delete')}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
