import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { Card, Icon, Text } from '../../../shared/ui';
import {
  QueuedWriteStatus,
  type QueuedWrite,
} from '../../../shared/writeQueue';

const ICON_BY_KIND = {
  calendarEvent: CalendarDays,
  comment: MessageSquare,
  message: MessageCircle,
  post: Newspaper,
};

/** The request fields that hold what the user typed. */
const TEXT_FIELDS = ['title', 'body', 'note'];

export function UnsentWriteCard({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation('writeQueue');
  const text = TEXT_FIELDS.map(field => write.request.body?.[field])
    .filter(Boolean)
    .join('\n');
  const labels = [
    t(`outbox.kinds.${write.kind}`),
    write.operation !== 'create' && t(`outbox.operations.${write.operation}`),
    write.images?.length &&
      t('outbox.photoCount', { count: write.images.length }),
  ];
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon icon={ICON_BY_KIND[write.kind]} size={16} color="muted" />
        <Text variant="label" color="muted" className="flex-1">
          {labels.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {text ? <Text selectable>{text}</Text> : null}
      <QueuedWriteStatus write={write} />
    </Card>
  );
}
