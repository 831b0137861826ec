import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { FieldFrame } from './FieldFrame.js';
import { OptionSheet } from './OptionSheet.js';
import { Text } from './Text.js';
import { useTheme } from './theme/useTheme.js';
import { useInputStyles } from './useInputStyles.js';

export function SelectField({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  disabled = false,
  error,
  ...frameProps
}) {
  const styles = useInputStyles();
  const { colors, sizes } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? placeholder;

  return (
    <FieldFrame label={label} error={error} {...frameProps}>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueLabel}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [
          styles.box,
          pressed && styles.pressed,
          Boolean(error) && styles.invalid,
          disabled && styles.readOnly,
        ]}
      >
        <Text style={styles.input}>{valueLabel}</Text>
        <ChevronDown color={colors.textMuted} size={sizes.icon} />
      </Pressable>
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
