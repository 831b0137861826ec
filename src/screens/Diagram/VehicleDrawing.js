import { getDrawing } from '@dentwright/domain/diagram/drawings.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../components/theme/useTheme.js';

/** Fills its parent, which must have the drawing's aspect ratio. */
export const VehicleDrawing = memo(function VehicleDrawing({ bodyStyle }) {
  const { colors, typography } = useTheme();
  const { width, height, groups, labels } = getDrawing(bodyStyle);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {groups.map(({ transform, shapes }, groupIndex) => (
          <G key={groupIndex} transform={transform} strokeLinecap="round" strokeLinejoin="round">
            {shapes.map(({ d, fill, stroke, strokeWidth }) => (
              <Path
                key={d}
                d={d}
                fill={colors.vehicle[fill]}
                stroke={colors.vehicle[stroke]}
                strokeWidth={strokeWidth}
              />
            ))}
          </G>
        ))}
        {labels.map(({ text, x, y }) => (
          <SvgText
            key={text}
            x={x}
            y={y}
            textAnchor="middle"
            fill={colors.vehicle.label}
            fontFamily={typography.overline.fontFamily}
            fontSize={typography.overline.fontSize}
            letterSpacing={typography.overline.letterSpacing}
          >
            {text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
});
