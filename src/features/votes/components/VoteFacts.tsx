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
  const endsAt = vote.closedAt ?? vote.deadline;
  const isOpen = vote.status === 'open';

  return (
    <View className="flex-row gap-3">
      <StatTile
        icon={Clock}
        label={t(vote.closedAt ? 'detail.ended' : 'detail.deadline')}
        value={isOpen ? format.timeLeft(endsAt) : format.date(endsAt)}
        caption={isOpen ? format.dateTime(endsAt) : format.time(endsAt)}
      />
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
