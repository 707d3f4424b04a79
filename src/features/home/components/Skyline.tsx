import { View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import { useTheme } from '../../../shared/ui';

const WIDTH = 104;
const HEIGHT = 68;
const FLOOR_HEIGHT = 10;
const WINDOW_INSET = 6;

const TOWERS = [
  { x: 12, width: 24, floorCount: 3, opacity: 0.45 },
  { x: 38, width: 32, floorCount: 6, opacity: 0.9 },
  { x: 72, width: 24, floorCount: 4, opacity: 0.6 },
];

/** Decorative. The towers stand on the bottom edge. */
export function Skyline() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle
          cx={22}
          cy={12}
          r={6}
          fill={colors.primaryForeground}
          opacity={0.3}
        />
        {TOWERS.map(({ x, width, floorCount, opacity }) => {
          const top = HEIGHT - floorCount * FLOOR_HEIGHT - WINDOW_INSET;
          const rowOffsets = Array.from(
            { length: floorCount },
            (_, floor) => top + 9 + floor * FLOOR_HEIGHT,
          );
          return (
            <G key={x}>
              <Rect
                x={x}
                y={top}
                width={width}
                height={HEIGHT}
                rx={3}
                fill={colors.primaryForeground}
                opacity={opacity}
              />
              {rowOffsets.map(y => (
                <Line
                  key={y}
                  x1={x + WINDOW_INSET}
                  x2={x + width - WINDOW_INSET}
                  y1={y}
                  y2={y}
                  stroke={colors.primary}
                  strokeWidth={4}
                  strokeDasharray="4 4"
                />
              ))}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
