import { View } from 'react-native';
import type { Schemas } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { ProgressBar, Text } from '../../../shared/ui';
import { useVoteText } from '../hooks/useVoteText';

interface Props {
  participation: Schemas['Participation'];
  isOpen: boolean;
}

export function ParticipationBar({ participation, isOpen }: Props) {
  const { t } = useTranslation('votes');
  const format = useFormat();
  const { formatBallotCount } = useVoteText();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="label">
          {t('detail.areaVoted', {
            percent: format.percent(participation.percent),
          })}
        </Text>
        <Text variant="caption">{formatBallotCount(participation)}</Text>
      </View>
      <ProgressBar
        size="sm"
        percent={participation.percent}
        label={t('detail.participation')}
        tone={isOpen ? 'primary' : 'neutral'}
      />
    </View>
  );
}
