import { DENT_SIZES, DENT_SIZE_LABELS } from '@dentwright/domain/panels/panels.js';
import { Pressable, View } from 'react-native';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { createThemedStyles } from '../../../components/theme/createThemedStyles.js';

const COIN_DIAMETERS = { dime: 11, nickel: 14, quarter: 17, half: 21 };

export function SizePicker({ label, value, onChange }) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" align="stretch">
      {DENT_SIZES.map((size) => {
        const isSelected = size === value;
        const diameter = COIN_DIAMETERS[size];
        return (
          <Pressable
            key={size}
            role="radio"
            aria-label={DENT_SIZE_LABELS[size]}
            aria-checked={isSelected}
            onPress={() => onChange(size)}
            style={({ pressed }) => [
              styles.option,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <View style={styles.coinSlot}>
              <View
                style={[
                  styles.coin,
                  isSelected && styles.selectedCoin,
                  { width: diameter, height: diameter },
                ]}
              />
            </View>
            <Text variant="label" color={isSelected ? 'onAction' : 'text'}>
              {DENT_SIZE_LABELS[size]}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
    borderRadius: radii.md,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.actionFill, borderColor: colors.actionFill },
  pressed: { opacity: opacities.pressed },
  coinSlot: {
    width: sizes.row,
    height: COIN_DIAMETERS.half,
    alignItems: 'center',
    justifyContent: 'center',
  },
  coin: { borderRadius: radii.pill, borderWidth: sizes.borderThick, borderColor: colors.text },
  selectedCoin: { borderColor: colors.onAction },
}));
