import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Vote from 'lucide-react-native/icons/vote';
import { Pressable, View } from 'react-native';
import type { Schemas } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import { Icon, Text } from '../../../shared/ui';

const SOURCE_ICONS = {
  notice: Megaphone,
  post: MessagesSquare,
  company: Building,
  event: CalendarDays,
  vote: Vote,
};

export function SourceChip({ kind, id, title }: Schemas['AssistantSource']) {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();

  function openSource() {
    switch (kind) {
      case 'notice':
        return navigation.navigate('NoticeDetail', { noticeId: id });
      case 'post':
        return navigation.navigate('PostDetail', { postId: id });
      case 'company':
        return navigation.navigate('CompanyDetail', { companyId: id });
      case 'event':
        return navigation.navigate('CalendarEventDetail', { eventId: id });
      case 'vote':
        return navigation.navigate('VoteDetail', { voteId: id });
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={t(`sources.${kind}`, { title })}
      onPress={openSource}
      className="min-h-11 max-w-full justify-center active:opacity-70"
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-info py-1 pl-3 pr-2">
        <Icon icon={SOURCE_ICONS[kind]} size={15} color="info" />
        <Text variant="label" color="info" numberOfLines={1} className="shrink">
          {title}
        </Text>
        <Icon icon={ChevronRight} size={15} color="info" />
      </View>
    </Pressable>
  );
}
