import { buildCirclePath } from '@dentwright/domain/diagram/shapes.js';
import Pointer from 'lucide-react-native/icons/pointer';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../components/theme/useTheme.js';

/** Dims the window except for `circles`, and shows `gesture` being made on the first of them. */
export function Spotlight({ circles, gesture }) {
  const { colors, opacities, sizes, spacing } = useTheme();
  const { width, height } = useSafeAreaFrame();
  const holesPath = circles.map(({ x, y, radius }) => buildCirclePath(x, y, radius)).join(' ');
  const ringProps = { fill: 'none', stroke: colors.onBar, strokeWidth: sizes.borderThick };
  const [{ x, y, radius }] = circles;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path
          d={`M0 0 H${width} V${height} H0 Z ${holesPath}`}
          fillRule="evenodd"
          fill={colors.scrim}
          fillOpacity={opacities.scrim}
        />
        <Path d={holesPath} {...ringProps} />
        {gesture === 'hold' && (
          <Circle
            cx={x}
            cy={y}
            r={radius + spacing.sm}
            strokeDasharray={[spacing.sm, spacing.xs]}
            {...ringProps}
          />
        )}
      </Svg>
      {Boolean(gesture) && (
        <View style={[styles.hand, { left: x - spacing.xs, top: y + spacing.xs }]}>
          <Pointer
            color={colors.ink}
            fill={colors.paper}
            size={sizes.iconXl}
            strokeWidth={sizes.border}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hand: { position: 'absolute' } });
