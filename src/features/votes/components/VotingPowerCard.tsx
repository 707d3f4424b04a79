import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { Card, Text } from '../../../shared/ui';
import { useVoteText } from '../hooks/useVoteText';
import type { Vote } from '../types';

const COLLAPSED_UNIT_COUNT = 3;

export function VotingPowerCard({ vote }: { vote: Vote }) {
  const { t } = useTranslation('votes');
  const format = useFormat();
  const { formatOwnerCount } = useVoteText();
  const [isExpanded, setIsExpanded] = useState(false);
  const holdings = isExpanded
    ? vote.myHoldings
    : vote.myHoldings.slice(0, COLLAPSED_UNIT_COUNT);

  return (
    <Card tone="primary" className="gap-3">
      <View className="gap-1">
        <Text variant="label" color="onPrimary">
          {t('power.title')}
        </Text>
        <Text variant="figure" color="onPrimary">
          {format.area(vote.myVotingPower)}
        </Text>
        <Text variant="secondary" color="onPrimary">
          {vote.myVotingPowerPct > 0
            ? t('power.share', {
                percent: format.percent(vote.myVotingPowerPct),
              })
            : t('power.smallShare')}
        </Text>
        {vote.kind === 'resolution' && vote.myOwnerCount !== 1 && (
          <Text variant="secondary" color="onPrimary">
            {t('power.ownerCount', {
              owners: formatOwnerCount(vote.myOwnerCount),
            })}
          </Text>
        )}
      </View>
      <View className="gap-1 border-t border-primary-foreground/30 pt-3">
        {holdings.map(holding => (
          <View key={holding.unitId} className="flex-row justify-between gap-3">
            <Text variant="secondary" color="onPrimary" className="flex-1">
              {holding.shareNumerator === holding.shareDenominator
                ? t('power.unit', { unit: holding.unitLabel })
                : t('power.unitShare', {
                    unit: holding.unitLabel,
                    numerator: holding.shareNumerator,
                    denominator: holding.shareDenominator,
                  })}
            </Text>
            <Text variant="label" color="onPrimary">
              {format.area(holding.countedArea)}
            </Text>
          </View>
        ))}
        {holdings.length < vote.myHoldings.length && (
          <Pressable
            accessibilityRole="button"
            className="min-h-11 justify-center active:opacity-70"
            onPress={() => setIsExpanded(true)}
          >
            <Text variant="label" color="onPrimary" className="underline">
              {t('power.moreUnits', { total: vote.myHoldings.length })}
            </Text>
          </Pressable>
        )}
      </View>
    </Card>
  );
}
