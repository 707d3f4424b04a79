import Eye from 'lucide-react-native/icons/eye';
import { View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { Card, Icon, ProgressBar, Text } from '../../../shared/ui';
import { useNoticeReadership } from '../queries';

export function ReadershipCard({ noticeId }: { noticeId: string }) {
  const { t } = useTranslation('notices');
  const format = useFormat();
  const { data: readership } = useNoticeReadership(noticeId);
  if (!readership?.memberCount) {
    return null;
  }
  const percent = (readership.seenCount / readership.memberCount) * 100;
  const summary = t('detail.seenBy', {
    seen: format.number(readership.seenCount),
    total: format.number(readership.memberCount),
  });

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <Icon icon={Eye} size={18} color="muted" />
        <Text variant="label" weight="semibold" className="flex-1">
          {summary}
        </Text>
        <Text variant="secondary">{format.percent(percent)}</Text>
      </View>
      <ProgressBar size="sm" percent={percent} label={summary} />
      <Text variant="caption">{t('detail.seenByHint')}</Text>
    </Card>
  );
}
