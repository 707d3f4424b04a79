import { clsx } from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useTranslation } from '../../i18n';
import {
  CONTENT_COLOR_TOKENS,
  useTheme,
  type ContentColor,
} from '../theme/theme';
import { CountBadge } from './Badge';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
}

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'onPrimary' },
  secondary: { className: 'border-border bg-card', color: 'default' },
  ghost: { className: 'border-transparent bg-transparent', color: 'primary' },
  destructive: {
    className: 'border-destructive bg-destructive',
    color: 'onDestructive',
  },
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: 'md' | 'sm';
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'md',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-xl border py-2 active:opacity-70',
        size === 'md' ? 'min-h-[52px] px-5' : 'min-h-11 px-4',
        isDisabled ? 'opacity-40' : 'opacity-100',
        variantClassName,
        className,
      )}
    >
      {isLoading && (
        <ActivityIndicator color={colors[CONTENT_COLOR_TOKENS[color]]} />
      )}
      {!isLoading && icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant={size === 'md' ? 'heading' : 'label'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Action {
  icon: IconComponent;
  badgeCount?: number;
  color?: ContentColor;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  color,
  isDisabled = false,
}: IconButtonProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={
        badgeCount > 0
          ? t('labelWithCount', { label, count: badgeCount })
          : label
      }
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-50',
        isDisabled ? 'opacity-40' : 'opacity-100',
      )}
    >
      <Icon icon={icon} size={22} color={color} />
      <View aria-hidden className="absolute right-0 top-0">
        <CountBadge count={badgeCount} />
      </View>
    </Pressable>
  );
}

export function FloatingActionButton({
  label,
  icon = Plus,
  onPress,
}: Action & { icon?: IconComponent }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-2 rounded-full bg-primary pl-4 pr-5 shadow-lg active:opacity-80"
    >
      <Icon icon={icon} size={22} color="onPrimary" />
      <Text variant="heading" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}
