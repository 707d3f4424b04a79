import Scale from 'lucide-react-native/icons/scale';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { Badge } from '../../../shared/ui';
import type { Vote } from '../types';

export function VoteBadges({ vote }: { vote: Vote }) {
  const { t } = useTranslation('votes');
  return (
    <View className="shrink flex-row flex-wrap gap-2">
      <Badge
        label={t(`statuses.${vote.status}`)}
        tone={vote.status === 'open' ? 'highlight' : 'neutral'}
      />
      {vote.kind === 'resolution' && (
        <Badge label={t('kinds.resolution')} tone="info" icon={Scale} />
      )}
    </View>
  );
}
