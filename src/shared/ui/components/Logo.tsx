import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import logo from '../theme/logo.json';
import palette from '../theme/palette.json';

/** The app icon. It keeps its colors in dark mode. */
export function Logo({ size = 64 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${logo.size} ${logo.size}`}>
        <Rect
          width={logo.size}
          height={logo.size}
          rx={26}
          fill={palette.light.primary}
        />
        <Path d={logo.path} fill={palette.light.primaryForeground} />
      </Svg>
    </View>
  );
}
