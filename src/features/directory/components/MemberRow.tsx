import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { useBuilding, useSession } from '../../../shared/session';
import {
  Avatar,
  Badge,
  Icon,
  IconButton,
  ListRow,
  useActionSheet,
} from '../../../shared/ui';
import type { DirectoryMember } from '../types';

interface MemberRowProps {
  member: DirectoryMember;
  subtitle?: string | null;
}

/** Opens a conversation with the member. A manager can also change their company. */
export function MemberRow({ member, subtitle }: MemberRowProps) {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const { isManager } = useBuilding();
  const { userId, membershipId, name, companyId } = member;
  const isSelf = useSession().user.id === userId;
  const showActionSheet = useActionSheet();

  async function openMenu() {
    const action = await showActionSheet({
      title: name,
      options: [
        {
          value: 'changeCompany',
          label: t('memberCompany.title'),
          icon: ArrowRightLeft,
        },
      ],
    });
    if (action === 'changeCompany') {
      navigation.navigate('MemberCompany', { membershipId, name, companyId });
    }
  }

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={subtitle}
          trailing={
            isSelf ? (
              <View>
                <Badge label={t('members.self')} />
              </View>
            ) : (
              <Icon icon={MessageCircle} size={22} color="primary" />
            )
          }
          hasChevron={false}
          onPress={
            isSelf
              ? undefined
              : () => navigation.navigate('Conversation', { userId })
          }
        />
      </View>
      {isManager && (
        <View className="pr-2">
          <IconButton
            icon={Ellipsis}
            color="muted"
            label={t('members.menu', { name })}
            onPress={openMenu}
          />
        </View>
      )}
    </View>
  );
}
