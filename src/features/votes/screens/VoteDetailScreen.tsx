import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useBuilding } from '../../../shared/session';
import {
  Button,
  Callout,
  DetailSkeleton,
  QueryView,
  Screen,
  ScreenScroll,
  Text,
} from '../../../shared/ui';
import {
  BallotForm,
  IneligibilityNotice,
  OptionList,
  RecordedBallot,
} from '../components/BallotSection';
import { ManagerSection } from '../components/ManagerSection';
import { ResultSection } from '../components/ResultSection';
import { VoteBadges } from '../components/VoteBadges';
import { VoteFacts } from '../components/VoteFacts';
import { VoteRuleSection } from '../components/VoteRuleSection';
import { VotingPowerCard } from '../components/VotingPowerCard';
import { useCastBallot } from '../hooks/useCastBallot';
import { useVote } from '../queries';
import type { Vote } from '../types';

function canCastBallot(vote: Vote): boolean {
  return (
    vote.status === 'open' &&
    vote.myEligibility === 'eligible' &&
    !vote.myBallot
  );
}

export function VoteDetailScreen({
  route,
  navigation,
}: ScreenProps<'VoteDetail'>) {
  const { voteId } = route.params;
  const { t } = useTranslation('votes');
  const { isManager } = useBuilding();
  const query = useVote(voteId);
  const { selectedOptionId, selectOption, castBallot, isCasting } =
    useCastBallot(voteId);

  function renderFooter(vote: Vote) {
    if (canCastBallot(vote)) {
      return (
        <Button
          label={t('ballot.cast')}
          isDisabled={!selectedOptionId}
          isLoading={isCasting}
          onPress={() => castBallot(vote)}
        />
      );
    }
    if (vote.status === 'draft') {
      return (
        <Button
          label={t('manage.edit')}
          onPress={() => navigation.navigate('VoteForm', { voteId })}
        />
      );
    }
    return undefined;
  }

  return (
    <Screen
      title={t('detail.title')}
      footer={query.data && renderFooter(query.data)}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {vote => (
          <ScreenScroll onRefresh={query.refetch}>
            <VoteHeading vote={vote} />
            {vote.status === 'closed' && vote.tally && (
              <ResultSection vote={vote} tally={vote.tally} />
            )}
            <View className="gap-3">
              {vote.status === 'open' && vote.myVotingPower > 0 && (
                <VotingPowerCard vote={vote} />
              )}
              <VoteFacts vote={vote} />
              {vote.status === 'open' && <IneligibilityNotice vote={vote} />}
            </View>
            {canCastBallot(vote) && (
              <BallotForm
                vote={vote}
                selectedOptionId={selectedOptionId}
                onSelect={selectOption}
              />
            )}
            {vote.myBallot && (
              <RecordedBallot vote={vote} ballot={vote.myBallot} />
            )}
            {!canCastBallot(vote) && !vote.myBallot && !vote.tally && (
              <OptionList vote={vote} />
            )}
            {vote.status === 'open' && vote.tally && (
              <ResultSection vote={vote} tally={vote.tally} />
            )}
            <VoteRuleSection vote={vote} />
            {isManager && <ManagerSection vote={vote} />}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}

function VoteHeading({ vote }: { vote: Vote }) {
  const { t } = useTranslation('votes');
  return (
    <View className="gap-3">
      <VoteBadges vote={vote} />
      <Text variant="title" accessibilityRole="header">
        {vote.title}
      </Text>
      {vote.description !== '' && <Text selectable>{vote.description}</Text>}
      {vote.status === 'draft' && (
        <Callout tone="neutral" icon={EyeOff} message={t('detail.draft')} />
      )}
      {vote.status === 'cancelled' && (
        <Callout tone="warning" icon={Ban} message={t('detail.cancelled')} />
      )}
    </View>
  );
}
