import { buildCirclePath } from '@dentwright/domain/diagram/shapes.js';
import Pointer from 'lucide-react-native/icons/pointer';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../components/theme/useTheme.js';

function buildPaddedRectanglePath({ x, y, width, height }, padding) {
  const corner = `a${padding} ${padding} 0 0 1`;
  return [
    `M${x} ${y - padding}`,
    `h${width} ${corner} ${padding} ${padding}`,
    `v${height} ${corner} ${-padding} ${padding}`,
    `h${-width} ${corner} ${-padding} ${-padding}`,
    `v${-height} ${corner} ${padding} ${-padding} Z`,
  ].join(' ');
}

/** Dims the window except for `circles` and `rectangle`, and shows `gesture` on the first circle. */
export function Spotlight({ circles, rectangle, gesture }) {
  const { colors, opacities, sizes, spacing } = useTheme();
  const { width, height } = useSafeAreaFrame();
  const holesPath = [
    ...circles.map(({ x, y, radius }) => buildCirclePath(x, y, radius)),
    rectangle ? buildPaddedRectanglePath(rectangle, spacing.sm) : '',
  ].join(' ');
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
