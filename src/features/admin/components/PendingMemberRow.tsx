import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import type { Schemas } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { Badge, Checkbox, Icon, Text } from '../../../shared/ui';

interface PendingMemberRowProps {
  membership: Schemas['Membership'];
  isSelected: boolean;
  onToggle: () => void;
  onPress: () => void;
}

export function PendingMemberRow({
  membership,
  isSelected,
  onToggle,
  onPress,
}: PendingMemberRowProps) {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const { name, email, requestedCompanyName, requestedCompanyId, createdAt } =
    membership;

  return (
    <View className="flex-row items-center pl-1.5">
      <Checkbox
        isLabelHidden
        label={t('pending.select', { name })}
        isChecked={isSelected}
        onChange={onToggle}
      />
      <Pressable
        role="button"
        onPress={onPress}
        className="flex-1 flex-row items-center gap-2 py-3 pl-0.5 pr-4 active:opacity-70"
      >
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{name}</Text>
          {requestedCompanyName !== null && (
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="label" className="shrink">
                {requestedCompanyName}
              </Text>
              {requestedCompanyId === null && (
                <Badge tone="warning" label={t('pending.newCompany')} />
              )}
            </View>
          )}
          <Text variant="secondary">{email}</Text>
        </View>
        <Text variant="caption">{format.relativeTime(createdAt)}</Text>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </Pressable>
    </View>
  );
}
