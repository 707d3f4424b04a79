import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Tone } from '../theme/theme';

const FILL_CLASSES: Record<Tone | 'primary', string> = {
  primary: 'bg-primary',
  danger: 'bg-destructive',
  warning: 'bg-source-notice',
  success: 'bg-source-personal',
  info: 'bg-primary',
  highlight: 'bg-source-vote',
  neutral: 'bg-input',
};

const clampPercent = (percent: number) => Math.min(100, Math.max(0, percent));

interface ProgressBarProps {
  percent: number;
  label: string;
  tone?: Tone | 'primary';
  thresholdPercent?: number | null;
  size?: 'sm' | 'md';
}

export function ProgressBar({
  percent,
  label,
  tone = 'primary',
  thresholdPercent,
  size = 'md',
}: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
    >
      <View
        className={clsx(
          'overflow-hidden rounded-full bg-border',
          size === 'md' ? 'h-2.5' : 'h-1.5',
        )}
      >
        <View
          className={clsx('h-full rounded-full', FILL_CLASSES[tone])}
          style={{ width: `${clampPercent(percent)}%` }}
        />
      </View>
      {typeof thresholdPercent === 'number' && (
        <View
          className="absolute -bottom-1 -top-1 -ml-px w-0.5 rounded-full bg-foreground"
          style={{ left: `${clampPercent(thresholdPercent)}%` }}
        />
      )}
    </View>
  );
}
