import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { ListRow } from './ListRow.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { useTheme } from './theme/useTheme.js';

const CHECK_STROKE_WIDTH = 3;

export function CheckboxRow({ label, description, checked, onChange, ...rowProps }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  return (
    <ListRow
      role="checkbox"
      aria-checked={Boolean(checked)}
      title={label}
      subtitle={description}
      chevron={false}
      onPress={() => onChange(!checked)}
      leading={
        <View style={[styles.box, checked && styles.checked]}>
          {checked && (
            <Check color={colors.onAction} size={sizes.iconSm} strokeWidth={CHECK_STROKE_WIDTH} />
          )}
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  box: {
    width: sizes.iconLg,
    height: sizes.iconLg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: sizes.borderThick,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.actionFill, borderColor: colors.actionFill },
}));
