import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import {
  CONTENT_COLOR_TOKENS,
  TONE_BACKGROUND_CLASSES,
  useTheme,
  type ContentColor,
  type Tone,
} from '../theme/theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ContentColor;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ icon: Glyph, size = 20, color = 'default' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[CONTENT_COLOR_TOKENS[color]]} />
    </View>
  );
}

const TILE_SIZES = {
  sm: { className: 'h-8 w-8 rounded-lg', iconSize: 16 },
  md: { className: 'h-10 w-10 rounded-xl', iconSize: 20 },
  lg: { className: 'h-14 w-14 rounded-2xl', iconSize: 26 },
};

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({ icon, tone = 'info', size = 'md' }: IconTileProps) {
  const { className, iconSize } = TILE_SIZES[size];
  return (
    <View
      className={clsx(
        'items-center justify-center',
        className,
        TONE_BACKGROUND_CLASSES[tone],
      )}
    >
      <Icon icon={icon} size={iconSize} color={tone} />
    </View>
  );
}
