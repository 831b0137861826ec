import { formatCentsPlain } from '@dentwright/domain/money/formatMoney.js';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useContext, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { getReturnKeyProps } from '../../../components/form/getReturnKeyProps.js';
import { moneyCodec } from '../../../components/parsing/moneyCodec.js';
import { useParsedText } from '../../../components/parsing/useParsedText.js';
import { FieldScrollContext } from '../../../components/scrolling/FieldScrollContext.js';
import { createThemedStyles } from '../../../components/theme/createThemedStyles.js';
import { MAX_FONT_SCALE } from '../../../components/theme/tokens.js';
import { useTheme } from '../../../components/theme/useTheme.js';
import { useInputStyles } from '../../../components/useInputStyles.js';

export function formatCellText(cents) {
  return formatCentsPlain(cents).replace(/\.00$/, '');
}

const cellCodec = { ...moneyCodec, format: formatCellText };

/** A cell has no room for a message, so it reports its parse error for the row to show. */
export function PriceCell({ form, name, nextName, label, isLowerThanPrevious, onParseError }) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors, spacing } = useTheme();
  const fieldScroll = useContext(FieldScrollContext);
  const boxRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name });
  const { text, updateText, formatText } = useParsedText({
    value: field.value,
    codec: cellCodec,
    emptyValue: null,
  });

  function handleChangeText(nextText) {
    const cents = updateText(nextText, NaN);
    if (Number.isNaN(cents)) onParseError(cellCodec.parse(nextText).error);
    field.onChange(cents);
  }

  function handleFocus() {
    setIsFocused(true);
    fieldScroll?.trackField(boxRef);
  }

  function handleBlur() {
    setIsFocused(false);
    fieldScroll?.untrackField(boxRef);
    formatText();
    field.onBlur();
  }

  return (
    <View
      ref={boxRef}
      collapsable={false}
      style={[
        inputStyles.box,
        styles.box,
        isLowerThanPrevious && styles.lower,
        isFocused && inputStyles.focused,
        fieldState.invalid && inputStyles.invalid,
      ]}
    >
      <TextInput
        ref={field.ref}
        aria-label={label}
        accessibilityHint={isLowerThanPrevious ? 'Lower than the bracket before it' : undefined}
        value={text}
        placeholder="—"
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.action}
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={handleChangeText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[inputStyles.input, inputStyles.fullHeight, styles.input]}
        {...getReturnKeyProps(form, nextName)}
      />
      {isLowerThanPrevious && (
        <View style={styles.mark}>
          <ArrowDown color={colors.warningText} size={spacing.lg} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  box: { minHeight: sizes.touchTarget, paddingHorizontal: 0, borderRadius: radii.sm },
  input: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  lower: { backgroundColor: colors.warningTint, borderColor: colors.warningText },
  mark: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
}));
