import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { StatTile } from '../../../shared/ui';
import { useVoteText } from '../hooks/useVoteText';
import type { Vote } from '../types';

export function VoteFacts({ vote }: { vote: Vote }) {
  const { t } = useTranslation('votes');
  const format = useFormat();
  const { formatBallotCount } = useVoteText();
  const formatDeadline = vote.status === 'open' ? format.timeLeft : format.date;

  return (
    <View className="flex-row gap-3">
      {vote.closedAt ? (
        <StatTile
          icon={Clock}
          label={t('detail.status')}
          value={t(`statuses.${vote.status}`)}
          caption={format.dateTime(vote.closedAt)}
        />
      ) : (
        <StatTile
          icon={Clock}
          label={t('detail.deadline')}
          value={formatDeadline(vote.deadline)}
          caption={format.dateTime(vote.deadline)}
        />
      )}
      {vote.participation && (
        <StatTile
          icon={Users}
          label={t('detail.participation')}
          value={format.percent(vote.participation.percent)}
          caption={formatBallotCount(vote.participation)}
        />
      )}
    </View>
  );
}
