import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useContext } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from './IconButton.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { MaxFontScaleContext } from './theme/MaxFontScaleContext.js';
import { useTheme } from './theme/useTheme.js';
import { useInputStyles } from './useInputStyles.js';

// Otherwise each keystroke would render both drawings again.
const SearchIcon = memo(Search);
const ClearIcon = memo(X);

/** `onBar` styles the field for the title bar. */
export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  onBar = false,
  trailing,
  ...inputProps
}) {
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const mutedColor = onBar ? 'onBarMuted' : 'placeholder';

  return (
    <View style={[inputStyles.box, inputStyles.withTrailing, onBar && styles.boxOnBar]}>
      <SearchIcon color={colors[mutedColor]} size={sizes.icon} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors[mutedColor]}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={maxFontScale}
        style={[
          inputStyles.input,
          inputStyles.fullHeight,
          styles.input,
          onBar && styles.inputOnBar,
        ]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={ClearIcon}
          label="Clear search"
          color={mutedColor}
          onPress={() => onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  boxOnBar: {
    backgroundColor: colors.barFill,
    borderColor: colors.barFill,
    borderRadius: radii.lg,
  },
  input: { marginLeft: spacing.xs },
  inputOnBar: { color: colors.onBar },
}));
