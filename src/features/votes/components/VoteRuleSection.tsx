import Scale from 'lucide-react-native/icons/scale';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { Card, IconTile, Section, Text } from '../../../shared/ui';
import type { Vote } from '../types';

export function VoteRuleSection({ vote }: { vote: Vote }) {
  const { t } = useTranslation('votes');
  const { rule, thresholdPct } = vote;

  return (
    <Section title={t('detail.howDecided')}>
      <Card className="flex-row gap-3">
        <IconTile icon={Scale} size="sm" />
        <View className="flex-1 gap-1">
          <Text weight="medium">
            {rule
              ? t(`rules.${rule}.requirement`)
              : t('detail.areaRule', { percent: `${thresholdPct}%` })}
          </Text>
          <Text variant="secondary">
            {rule
              ? `${t(`rules.${rule}.matter`)} · ${t(`rules.${rule}.article`)}`
              : t('detail.areaRuleHint')}
          </Text>
        </View>
      </Card>
    </Section>
  );
}
