import { useContext, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { FieldFrame } from './FieldFrame.js';
import { FieldScrollContext } from './scrolling/FieldScrollContext.js';
import { Text } from './Text.js';
import { MaxFontScaleContext } from './theme/MaxFontScaleContext.js';
import { useTheme } from './theme/useTheme.js';
import { useInputStyles } from './useInputStyles.js';

/** `style` applies to the whole field. `ref` and all other props go to the TextInput. */
export function TextField({
  label,
  hideLabel,
  optional,
  error,
  hint,
  prefix,
  suffix,
  trailing,
  editable = true,
  multiline = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const fieldScroll = useContext(FieldScrollContext);
  const frameRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    fieldScroll?.trackField(frameRef);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    fieldScroll?.untrackField(frameRef);
    onBlur?.(event);
  }

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      hideLabel={hideLabel}
      optional={optional}
      error={error}
      hint={hint}
      style={style}
    >
      <View
        style={[
          styles.box,
          Boolean(trailing) && styles.withTrailing,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          !editable && styles.readOnly,
        ]}
      >
        {Boolean(prefix) && <Text color="textMuted">{prefix}</Text>}
        <TextInput
          aria-label={label}
          readOnly={!editable}
          multiline={multiline}
          // An iOS number pad has no return key, and gets a button that closes it only with a hint.
          enterKeyHint={multiline ? undefined : 'done'}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.action}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, styles.fullHeight, multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {Boolean(suffix) && <Text color="textMuted">{suffix}</Text>}
        {trailing}
      </View>
    </FieldFrame>
  );
}
