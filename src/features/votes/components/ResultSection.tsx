import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { Callout, Card, Icon, Section, Text } from '../../../shared/ui';
import { useVoteText } from '../hooks/useVoteText';
import type { Tally, Vote } from '../types';
import { AreaBars, ResolutionBars } from './ResultBars';

interface Props {
  vote: Vote;
  tally: Tally;
}

export function ResultSection({ vote, tally }: Props) {
  const { t } = useTranslation('votes');
  const isFinal = vote.status === 'closed';
  return (
    <Section title={t(isFinal ? 'result.title' : 'result.liveTitle')}>
      {isFinal && <Verdict vote={vote} tally={tally} />}
      <Card className="gap-4">
        {tally.resolution ? (
          <ResolutionBars vote={vote} resolution={tally.resolution} />
        ) : (
          <AreaBars vote={vote} tally={tally} />
        )}
      </Card>
      {tally.isShortfallHiddenByRounding && (
        <Callout tone="warning" icon={Info} message={t('result.rounding')} />
      )}
    </Section>
  );
}

function Verdict({ vote, tally }: Props) {
  const { t } = useTranslation('votes');
  const { formatVerdict, formatShortfalls, getOptionLabel } = useVoteText();
  const tone = tally.passed ? 'success' : 'neutral';

  function explainOutcome(): string {
    if (tally.outcome === 'tie' || tally.outcome === 'noBallots') {
      return t(`result.${tally.outcome}`);
    }
    if (tally.resolution) {
      const shortfall = Object.values(formatShortfalls(tally.resolution))
        .filter(Boolean)
        .join(', ');
      return tally.passed
        ? t('result.resolutionAdopted')
        : t('result.resolutionBelowThreshold', { shortfall });
    }
    return t(
      tally.passed ? 'result.areaAdopted' : 'result.areaBelowThreshold',
      {
        option: getOptionLabel(vote, tally.leadingOptionId),
        threshold: `${vote.thresholdPct}%`,
      },
    );
  }

  return (
    <Card tone={tone} className="flex-row gap-3">
      <Icon
        icon={tally.passed ? CircleCheck : CircleMinus}
        color={tone}
        size={28}
      />
      <View className="flex-1 gap-1">
        <Text variant="title" color={tone}>
          {formatVerdict(vote, tally)}
        </Text>
        <Text variant="secondary" color={tone}>
          {explainOutcome()}
        </Text>
      </View>
    </Card>
  );
}
