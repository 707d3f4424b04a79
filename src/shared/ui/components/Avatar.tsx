import { clsx } from 'clsx';
import { Image, View, type ImageSourcePropType } from 'react-native';

import { TONE_BACKGROUND_CLASSES, type Tone } from '../theme/theme';
import { getInitials } from './initials';
import { Text } from './Text';

const TONES: Tone[] = ['info', 'success', 'highlight', 'warning', 'danger'];

const SIZES = {
  sm: {
    className: 'h-8 w-8',
    squareClassName: 'rounded-lg',
    variant: 'caption',
  },
  md: {
    className: 'h-10 w-10',
    squareClassName: 'rounded-xl',
    variant: 'label',
  },
  lg: {
    className: 'h-14 w-14',
    squareClassName: 'rounded-2xl',
    variant: 'heading',
  },
  xl: {
    className: 'h-20 w-20',
    squareClassName: 'rounded-3xl',
    variant: 'tabTitle',
  },
} as const;

function selectTone(name: string): Tone {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return TONES[checksum % TONES.length] ?? 'info';
}

interface AvatarProps {
  name: string;
  source?: ImageSourcePropType | null;
  size?: keyof typeof SIZES;
  shape?: 'circle' | 'square';
}

export function Avatar({
  name,
  source,
  size = 'md',
  shape = 'circle',
}: AvatarProps) {
  const { className, squareClassName, variant } = SIZES[size];
  const tone = selectTone(name);
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden',
        className,
        shape === 'circle' ? 'rounded-full' : squareClassName,
        TONE_BACKGROUND_CLASSES[tone],
      )}
    >
      {source ? (
        <Image source={source} className="h-full w-full" />
      ) : (
        <Text
          variant={variant}
          color={tone}
          weight="semibold"
          allowFontScaling={false}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}
