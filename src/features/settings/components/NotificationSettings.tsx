import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Vote from 'lucide-react-native/icons/vote';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { useSession } from '../../../shared/session';
import {
  RowGroup,
  SectionLabel,
  SwitchRow,
  useToast,
} from '../../../shared/ui';
import { PushPermissionHint } from '../../push';
import { useUpdateAccount } from '../queries';

const TOGGLES = [
  { field: 'notifyNotices', icon: Megaphone, tone: 'info' },
  { field: 'notifyVotes', icon: Vote, tone: 'highlight' },
  { field: 'notifyMessages', icon: MessageCircle, tone: 'success' },
] as const;

function NotificationToggle({ field, icon, tone }: (typeof TOGGLES)[number]) {
  const { t } = useTranslation('settings');
  const toast = useToast();
  const { user } = useSession();
  const { mutate, isPending, variables } = useUpdateAccount();
  const pendingValue = isPending ? variables[field] : undefined;

  return (
    <SwitchRow
      icon={icon}
      tone={tone}
      title={t(`notifications.${field}`)}
      value={pendingValue ?? user[field]}
      onChange={isEnabled =>
        mutate(
          { [field]: isEnabled },
          { onError: error => toast.showError(error) },
        )
      }
    />
  );
}

export function NotificationSettings() {
  const { t } = useTranslation('settings');
  return (
    <View className="gap-3">
      <SectionLabel title={t('notifications.title')} />
      <PushPermissionHint />
      <RowGroup footer={t('notifications.footer')}>
        {TOGGLES.map(toggle => (
          <NotificationToggle key={toggle.field} {...toggle} />
        ))}
      </RowGroup>
    </View>
  );
}
