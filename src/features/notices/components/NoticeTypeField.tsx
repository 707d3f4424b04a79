import { Pressable, View } from 'react-native';

import { useTranslation } from '../../../shared/i18n';
import { cn, FieldFrame, IconTile, Text } from '../../../shared/ui';
import {
  NOTICE_TYPE_STYLES,
  NOTICE_TYPES,
  type NoticeType,
} from '../noticeTypes';

interface NoticeTypeFieldProps {
  value: NoticeType;
  onChange: (value: NoticeType) => void;
  hint?: string;
}

export function NoticeTypeField({
  value,
  onChange,
  hint,
}: NoticeTypeFieldProps) {
  const { t } = useTranslation('notices');
  return (
    <FieldFrame label={t('form.type')} hint={hint}>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {NOTICE_TYPES.map(type => (
          <Pressable
            key={type}
            role="radio"
            aria-checked={type === value}
            onPress={() => onChange(type)}
            className={cn(
              'min-w-[40%] flex-1 flex-row items-center gap-2 rounded-xl bg-card active:opacity-70',
              type === value
                ? 'border-2 border-primary p-[7px]'
                : 'border border-border p-2',
            )}
          >
            <IconTile size="sm" {...NOTICE_TYPE_STYLES[type]} />
            <Text
              variant="label"
              weight={type === value ? 'semibold' : 'medium'}
              color={type === value ? 'primary' : 'default'}
              className="shrink"
            >
              {t(`types.${type}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
