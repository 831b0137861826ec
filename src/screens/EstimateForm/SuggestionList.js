import { Pressable, ScrollView } from 'react-native';
import { ScrollIntoView } from '../../components/scrolling/ScrollIntoView.js';
import { Text } from '../../components/Text.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';

/** One row of completions under a field, which scrolls itself above the keyboard. */
export function SuggestionList({ label, suggestions, getText = String, onSelect }) {
  const styles = useStyles();
  if (suggestions.length === 0) return null;
  return (
    <ScrollIntoView>
      <ScrollView
        role="group"
        aria-label={label}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {suggestions.map((suggestion, index) => (
          <Pressable
            key={index}
            role="button"
            onPress={() => onSelect(suggestion)}
            style={({ pressed }) => [styles.suggestion, pressed && styles.pressed]}
          >
            <Text variant="label" color="action">
              {getText(suggestion)}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    </ScrollIntoView>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  content: { gap: spacing.sm },
  suggestion: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.actionTint,
  },
  pressed: { opacity: opacities.pressed },
}));
