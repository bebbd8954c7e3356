import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';
import {
  LOGO_BUBBLE_PATH,
  LOGO_PULSE_PATH,
  LOGO_PULSE_STROKE_WIDTH,
  LOGO_TILE_RADIUS,
  LOGO_VIEW_BOX_SIZE,
} from './logoPaths';

interface LogoProps {
  size?: number;
  hasShadow?: boolean;
}

export function Logo({ size = 84, hasShadow = false }: LogoProps) {
  const { colors, shadows } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: (size * LOGO_TILE_RADIUS) / LOGO_VIEW_BOX_SIZE,
    backgroundColor: colors.accent,
    boxShadow: hasShadow ? shadows.accent : undefined,
  };
  return (
    <View aria-hidden style={tileStyle}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}
      >
        <Path d={LOGO_BUBBLE_PATH} fill={colors.textOnAccent} />
        <Path
          d={LOGO_PULSE_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={LOGO_PULSE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
