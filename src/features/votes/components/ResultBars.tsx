import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { Badge, Divider, ProgressBar, Text } from '../../../shared/ui';
import { useVoteText } from '../hooks/useVoteText';
import type { ResolutionTally, Tally, Vote } from '../types';

export function AreaBars({ vote, tally }: { vote: Vote; tally: Tally }) {
  const { t } = useTranslation('votes');
  const { getOptionLabel } = useVoteText();
  const thresholdPercent = vote.thresholdPct ?? 0;
  const leaderTone =
    vote.status === 'closed' && tally.passed ? 'success' : 'primary';

  return (
    <>
      {tally.options.map(({ optionId, percent }) => (
        <ResultBar
          key={optionId}
          label={getOptionLabel(vote, optionId)}
          percent={percent}
          thresholdPercent={thresholdPercent}
          tone={optionId === tally.leadingOptionId ? leaderTone : 'neutral'}
        />
      ))}
      <Text variant="caption">
        {t('result.threshold', { percent: `${thresholdPercent}%` })}
      </Text>
    </>
  );
}

export function ResolutionBars({
  vote,
  resolution,
}: {
  vote: Vote;
  resolution: ResolutionTally;
}) {
  const { t } = useTranslation('votes');
  const format = useFormat();
  const { formatOwnerCount, formatShortfalls, getOptionLabel } = useVoteText();
  const shortfalls = formatShortfalls(resolution);
  const { owners, area, requiredMajority, requiredPct } = resolution;
  const fractions = {
    owners: {
      part: format.number(owners.inFavor),
      total: format.number(owners.total),
    },
    area: { part: format.area(area.inFavor), total: format.area(area.total) },
  };

  return (
    <>
      {(['owners', 'area'] as const).map(measure => (
        <ResultBar
          key={measure}
          label={t(`result.${measure}`)}
          percent={resolution[measure].percent}
          thresholdPercent={requiredPct}
          tone={shortfalls[measure] ? 'primary' : 'success'}
        >
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="caption">
              {t(`result.fractions.${measure}`, fractions[measure])}
            </Text>
            <Badge
              label={shortfalls[measure] ?? t('result.reached')}
              tone={shortfalls[measure] ? 'warning' : 'success'}
            />
          </View>
        </ResultBar>
      ))}
      <Text variant="caption">
        {t(
          requiredMajority.isStrict
            ? 'result.strictThreshold'
            : 'result.threshold',
          {
            percent: `${requiredMajority.numerator}/${requiredMajority.denominator}`,
          },
        )}
      </Text>
      <Divider />
      <View className="gap-2">
        {resolution.options.map(option => (
          <View
            key={option.optionId}
            className="flex-row flex-wrap justify-between gap-x-3"
          >
            <Text variant="label">{getOptionLabel(vote, option.optionId)}</Text>
            <Text variant="secondary">{`${formatOwnerCount(option.ownerCount)} · ${format.area(option.area)}`}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

interface ResultBarProps {
  label: string;
  percent: number;
  thresholdPercent: number;
  tone: 'primary' | 'success' | 'neutral';
  children?: ReactNode;
}

function ResultBar({
  label,
  percent,
  thresholdPercent,
  tone,
  children,
}: ResultBarProps) {
  const format = useFormat();
  return (
    <View className="gap-2">
      <View className="flex-row items-end justify-between gap-3">
        <Text weight="medium" className="flex-1">
          {label}
        </Text>
        <Text weight="bold">{format.percent(percent)}</Text>
      </View>
      <ProgressBar
        label={label}
        percent={percent}
        thresholdPercent={thresholdPercent}
        tone={tone}
      />
      {children}
    </View>
  );
}
