import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { Avatar, cn, Icon, IconButton, Text } from '../../../shared/ui';
import type { Comment, Post } from '../types';

interface BylineProps {
  item: Post | Comment;
  avatarSize: 'sm' | 'md';
  menuLabel: string;
  onOpenMenu: () => void;
}

/** The author, their company and the time of a post or comment, with its menu button. */
export function Byline({
  item,
  avatarSize,
  menuLabel,
  onOpenMenu,
}: BylineProps) {
  const { t } = useTranslation(['board', 'common']);
  const format = useFormat();
  const affiliation = item.isAuthorManager
    ? t('managementOffice')
    : item.authorCompanyName;
  const timeText = [
    format.relativeTime(item.createdAt),
    item.editedAt && t('edited'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View className="flex-row items-center gap-3">
      {item.authorName === null ? (
        <View
          className={cn(
            'items-center justify-center rounded-full bg-muted',
            avatarSize === 'md' ? 'h-10 w-10' : 'h-8 w-8',
          )}
        >
          <Icon icon={UserRound} size={18} color="muted" />
        </View>
      ) : (
        <Avatar name={item.authorName} size={avatarSize} />
      )}
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text
            variant={avatarSize === 'md' ? 'heading' : 'label'}
            weight="semibold"
            color={item.authorName === null ? 'muted' : 'default'}
            numberOfLines={1}
            className="shrink"
          >
            {item.authorName ?? t('common:deletedUser')}
          </Text>
          {item.isAuthorManager && (
            <Icon icon={BadgeCheck} size={16} color="primary" />
          )}
        </View>
        <View className="flex-row">
          {affiliation ? (
            <Text variant="caption" numberOfLines={1} className="shrink">
              {affiliation}
            </Text>
          ) : null}
          <Text variant="caption" className="shrink-0">
            {affiliation ? ` · ${timeText}` : timeText}
          </Text>
        </View>
      </View>
      <View className="-my-1 -mr-2">
        <IconButton
          icon={Ellipsis}
          color="muted"
          label={menuLabel}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}
