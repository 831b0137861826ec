import { Switch } from 'react-native';
import { ControlRow } from './ControlRow.js';
import { useTheme } from './theme/useTheme.js';

export function SwitchRow({ label, description, value, onChange, disabled = false }) {
  const { colors } = useTheme();
  return (
    <ControlRow
      label={label}
      description={description}
      onLabelPress={disabled ? undefined : () => onChange(!value)}
    >
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={label}
        value={Boolean(value)}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.actionFill }}
        thumbColor={colors.onAction}
        activeThumbColor={colors.onAction}
        ios_backgroundColor={colors.outline}
      />
    </ControlRow>
  );
}
