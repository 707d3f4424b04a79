import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import VoteIcon from 'lucide-react-native/icons/vote';
import { View } from 'react-native';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { Card, Icon, Text } from '../../../shared/ui';
import { useVoteText } from '../hooks/useVoteText';
import type { Vote } from '../types';
import { ParticipationBar } from './ParticipationBar';
import { VoteBadges } from './VoteBadges';

export function VoteCard({ vote }: { vote: Vote }) {
  const { t } = useTranslation('votes');
  const format = useFormat();
  const navigation = useNavigation();
  const timing = vote.closedAt
    ? t('card.endedAt', { date: format.date(vote.closedAt) })
    : vote.status === 'open'
      ? format.timeLeft(vote.deadline)
      : t('card.closesAt', { date: format.date(vote.deadline) });

  return (
    <Card
      className="gap-3"
      onPress={() => navigation.navigate('VoteDetail', { voteId: vote.id })}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <VoteBadges vote={vote} />
        <Text variant="caption">{timing}</Text>
      </View>
      <Text variant="heading" numberOfLines={2}>
        {vote.title}
      </Text>
      {vote.participation && (
        <ParticipationBar
          participation={vote.participation}
          isOpen={vote.status === 'open'}
        />
      )}
      <StatusLine vote={vote} />
    </Card>
  );
}

/** Shows a closed vote's verdict, or whether the member has voted in an open one. */
function StatusLine({ vote }: { vote: Vote }) {
  const { t } = useTranslation('votes');
  const { formatVerdict } = useVoteText();

  function selectStatus() {
    if (vote.status === 'closed' && vote.tally) {
      const label = formatVerdict(vote, vote.tally);
      return vote.tally.passed
        ? ({ icon: CircleCheck, color: 'success', label } as const)
        : ({ icon: CircleMinus, color: 'muted', label } as const);
    }
    if (vote.status === 'open' && vote.myBallot) {
      return {
        icon: CircleCheck,
        color: 'success',
        label: t('card.voted'),
      } as const;
    }
    if (vote.status === 'open' && vote.myEligibility === 'eligible') {
      return {
        icon: VoteIcon,
        color: 'primary',
        label: t('card.notVoted'),
      } as const;
    }
    return null;
  }

  const status = selectStatus();
  return (
    status && (
      <View className="flex-row items-center gap-2 border-t border-border pt-3">
        <Icon icon={status.icon} color={status.color} size={18} />
        <Text variant="label" color={status.color} className="flex-1">
          {status.label}
        </Text>
      </View>
    )
  );
}
