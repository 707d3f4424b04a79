import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import type { Schemas } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { RemoteImageGrid } from '../../../shared/images';
import { useBuilding } from '../../../shared/session';
import { Callout, Card, RadioCard, Section, Text } from '../../../shared/ui';
import { useVoteText } from '../hooks/useVoteText';
import type { Vote } from '../types';

interface BallotFormProps {
  vote: Vote;
  selectedOptionId: string | null;
  onSelect: (optionId: string) => void;
}

export function BallotForm({
  vote,
  selectedOptionId,
  onSelect,
}: BallotFormProps) {
  const { t } = useTranslation('votes');
  const { getOptionLabel } = useVoteText();
  return (
    <Section title={t('ballot.choose')}>
      <View accessibilityRole="radiogroup" className="gap-3">
        {vote.options.map(option => (
          <RadioCard
            key={option.id}
            title={getOptionLabel(vote, option.id)}
            isSelected={option.id === selectedOptionId}
            onPress={() => onSelect(option.id)}
          />
        ))}
      </View>
      {vote.showLiveTally && (
        <Callout tone="warning" icon={Eye} message={t('ballot.liveTally')} />
      )}
      <Text variant="caption">
        {t(
          vote.kind === 'resolution'
            ? 'ballot.resolutionPrivacy'
            : 'ballot.areaPrivacy',
        )}
      </Text>
    </Section>
  );
}

export function RecordedBallot({
  vote,
  ballot,
}: {
  vote: Vote;
  ballot: Schemas['Ballot'];
}) {
  const { t } = useTranslation('votes');
  const format = useFormat();
  const { getOptionLabel } = useVoteText();
  return (
    <Section title={t('ballot.yours')}>
      <RadioCard
        isSelected
        title={getOptionLabel(vote, ballot.optionId)}
        description={t(`ballot.${ballot.method}`, {
          date: format.dateTime(ballot.castAt),
          area: format.area(ballot.weight),
          name: ballot.proxyName,
        })}
      />
      {ballot.imageId && <RemoteImageGrid imageIds={[ballot.imageId]} />}
      {vote.status === 'open' && !vote.tally && (
        <Text variant="caption">{t('ballot.hiddenTally')}</Text>
      )}
    </Section>
  );
}

/** Lists the options for a member who has no ballot to cast and no tally to read them in. */
export function OptionList({ vote }: { vote: Vote }) {
  const { t } = useTranslation('votes');
  const { getOptionLabel } = useVoteText();
  return (
    <Section title={t('ballot.options')}>
      <Card className="gap-2">
        {vote.options.map((option, index) => (
          <View key={option.id} className="flex-row gap-2">
            <Text color="muted" className="min-w-5">{`${index + 1}.`}</Text>
            <Text className="flex-1">{getOptionLabel(vote, option.id)}</Text>
          </View>
        ))}
      </Card>
      {vote.status === 'open' && (
        <Text variant="caption">{t('ballot.hiddenTally')}</Text>
      )}
    </Section>
  );
}

export function IneligibilityNotice({ vote }: { vote: Vote }) {
  const { t } = useTranslation('votes');
  const { isManager } = useBuilding();
  if (vote.myEligibility === 'eligible') {
    return null;
  }
  if (isManager) {
    return (
      <Callout tone="neutral" icon={Info} message={t('ineligible.manager')} />
    );
  }
  return (
    <Callout
      tone="neutral"
      icon={Info}
      title={t('ineligible.title')}
      message={t(`ineligible.${vote.myEligibility}`, {
        reason: vote.myExclusionReason,
      })}
    />
  );
}
