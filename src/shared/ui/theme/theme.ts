import { useColorScheme } from 'nativewind';

import palette from './palette.json';

export type ColorScheme = keyof typeof palette;
export type ThemeColors = typeof palette.light;
export type Tone =
  'danger' | 'warning' | 'success' | 'info' | 'highlight' | 'neutral';
export type ContentColor =
  | 'default'
  | 'muted'
  | 'primary'
  | 'destructive'
  | 'onPrimary'
  | 'onDestructive'
  | 'onScrim'
  | Tone;

export const CONTENT_COLOR_TOKENS: Record<ContentColor, keyof ThemeColors> = {
  default: 'foreground',
  muted: 'mutedForeground',
  primary: 'primary',
  destructive: 'destructive',
  onPrimary: 'primaryForeground',
  onDestructive: 'destructiveForeground',
  onScrim: 'scrimForeground',
  danger: 'dangerForeground',
  warning: 'warningForeground',
  success: 'successForeground',
  info: 'infoForeground',
  highlight: 'highlightForeground',
  neutral: 'neutralForeground',
};

export const TONE_BACKGROUND_CLASSES: Record<Tone, string> = {
  danger: 'bg-danger',
  warning: 'bg-warning',
  success: 'bg-success',
  info: 'bg-info',
  highlight: 'bg-highlight',
  neutral: 'bg-neutral',
};

/** Returns color values for the props that take no class name, such as icon strokes. */
export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const scheme = useColorScheme().colorScheme === 'dark' ? 'dark' : 'light';
  return { scheme, colors: palette[scheme] };
}
