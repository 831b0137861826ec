import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { ControlRow } from './ControlRow.js';
import { IconButton } from './IconButton.js';
import { createNumberCodec } from './parsing/numberCodec.js';
import { useLiveInput } from './parsing/useLiveInput.js';
import { Row } from './Row.js';
import { TextField } from './TextField.js';
import { fonts } from './theme/tokens.js';
import { useFontScale } from './theme/useFontScale.js';

const INPUT_WIDTH = 60;

export function Stepper({ label, value, onChange, max = 999, hint, disabled = false }) {
  const fontScale = useFontScale();
  const { error, ...inputProps } = useLiveInput({
    value,
    onCommit: onChange,
    codec: createNumberCodec({ max }),
    emptyValue: 0,
    showsEmptyValue: true,
  });

  return (
    <ControlRow label={label} description={hint} error={error}>
      <Row gap="xs">
        <IconButton
          icon={Minus}
          variant="filled"
          label={`Decrease ${label}`}
          disabled={disabled || value <= 0}
          onPress={() => onChange(Math.max(0, value - 1))}
        />
        <TextField
          label={label}
          hideLabel
          inputMode="numeric"
          editable={!disabled}
          selectTextOnFocus
          style={{ width: INPUT_WIDTH * fontScale }}
          inputStyle={styles.input}
          {...inputProps}
        />
        <IconButton
          icon={Plus}
          variant="filled"
          label={`Increase ${label}`}
          disabled={disabled || value >= max}
          onPress={() => onChange(Math.min(max, value + 1))}
        />
      </Row>
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center', fontFamily: fonts.bold, fontVariant: ['tabular-nums'] },
});
