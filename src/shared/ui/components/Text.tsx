import { clsx } from 'clsx';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { ContentColor } from '../theme/theme';

const WEIGHT_CLASSES = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

type Weight = keyof typeof WEIGHT_CLASSES;

const COLOR_CLASSES: Record<ContentColor, string> = {
  default: 'text-foreground',
  muted: 'text-muted-foreground',
  primary: 'text-primary',
  destructive: 'text-destructive',
  onPrimary: 'text-primary-foreground',
  onDestructive: 'text-destructive-foreground',
  onScrim: 'text-scrim-foreground',
  danger: 'text-danger-foreground',
  warning: 'text-warning-foreground',
  success: 'text-success-foreground',
  info: 'text-info-foreground',
  highlight: 'text-highlight-foreground',
  neutral: 'text-neutral-foreground',
};

const VARIANTS = {
  figure: {
    className: 'text-3xl tracking-tight',
    weight: 'bold',
    color: 'default',
  },
  tabTitle: {
    className: 'text-2xl tracking-tight',
    weight: 'bold',
    color: 'default',
  },
  title: { className: 'text-xl', weight: 'bold', color: 'default' },
  headerTitle: {
    className: 'text-lg leading-6',
    weight: 'semibold',
    color: 'default',
  },
  heading: { className: 'text-base', weight: 'semibold', color: 'default' },
  body: { className: 'text-base', weight: 'regular', color: 'default' },
  label: { className: 'text-sm', weight: 'medium', color: 'default' },
  secondary: { className: 'text-sm', weight: 'regular', color: 'muted' },
  caption: { className: 'text-xs', weight: 'regular', color: 'muted' },
  overline: {
    className: 'text-xs uppercase tracking-wider',
    weight: 'semibold',
    color: 'muted',
  },
} satisfies Record<
  string,
  { className: string; weight: Weight; color: ContentColor }
>;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ContentColor;
  weight?: Weight;
}

export function Text({
  variant = 'body',
  color,
  weight,
  className,
  ...props
}: TextProps) {
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      className={clsx(
        defaults.className,
        WEIGHT_CLASSES[weight ?? defaults.weight],
        COLOR_CLASSES[color ?? defaults.color],
        className,
      )}
      {...props}
    />
  );
}
