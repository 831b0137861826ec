import { MAX_DENT_LENGTH_INCHES } from '@dentwright/domain/validation/limits.js';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { CheckboxRow } from './CheckboxRow.js';
import { IconButton } from './IconButton.js';
import { createNumberCodec } from './parsing/numberCodec.js';
import { useLiveInput } from './parsing/useLiveInput.js';
import { FieldFrame } from './FieldFrame.js';
import { Row } from './Row.js';
import { RowInsetContext } from './RowInsetContext.js';
import { TextField } from './TextField.js';
import { fonts, spacing } from './theme/tokens.js';
import { useFontScale } from './theme/useFontScale.js';

const MIN_FIELD_WIDTH = 76;
const CHECKBOX_WIDTH = 112;
const MIN_LENGTH_INCHES = 0.25;
const lengthCodec = createNumberCodec({
  min: MIN_LENGTH_INCHES,
  max: MAX_DENT_LENGTH_INCHES,
  decimals: 2,
});

/** Edits `{lengthInches, crease}`. The buttons step by whole inches; a fraction can be typed. */
export function MeasuredDentFields({ dent: { lengthInches, crease }, onChange }) {
  const fontScale = useFontScale();
  const { error, ...inputProps } = useLiveInput({
    value: lengthInches,
    codec: lengthCodec,
    emptyValue: null,
    onCommit: (value) => value !== null && onChange({ lengthInches: value }),
  });

  return (
    <FieldFrame hideLabel error={error}>
      <Row gap="xs" wrap>
        <IconButton
          icon={Minus}
          variant="filled"
          label="Shorter"
          disabled={lengthInches <= 1}
          onPress={() => onChange({ lengthInches: Math.ceil(lengthInches) - 1 })}
        />
        <TextField
          label="Length in inches"
          hideLabel
          suffix="in"
          inputMode="decimal"
          selectTextOnFocus
          style={[styles.field, { width: MIN_FIELD_WIDTH * fontScale }]}
          inputStyle={styles.input}
          {...inputProps}
        />
        <IconButton
          icon={Plus}
          variant="filled"
          label="Longer"
          disabled={lengthInches >= MAX_DENT_LENGTH_INCHES}
          onPress={() => onChange({ lengthInches: Math.floor(lengthInches) + 1 })}
        />
        <View style={{ width: CHECKBOX_WIDTH * fontScale }}>
          <RowInsetContext value={spacing.sm}>
            <CheckboxRow
              label="Crease"
              checked={crease}
              onChange={(checked) => onChange({ crease: checked })}
            />
          </RowInsetContext>
        </View>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
  input: { textAlign: 'center', fontFamily: fonts.bold },
});
