import { createThemedStyles } from './theme/createThemedStyles.js';

/** The box and text styles that all inputs share. */
export const useInputStyles = createThemedStyles(
  ({ colors, radii, sizes, spacing, typography }) => ({
    box: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      backgroundColor: colors.card,
      borderRadius: radii.md,
      borderWidth: sizes.hairline,
      borderColor: colors.outline,
    },
    focused: {
      borderColor: colors.action,
      outlineColor: colors.action,
      outlineStyle: 'solid',
      outlineWidth: sizes.hairline,
    },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
    readOnly: { backgroundColor: colors.fill, borderColor: colors.divider },
    pressed: { backgroundColor: colors.pressed },
    withTrailing: { paddingRight: 0 },
    // No lineHeight: it misaligns single-line text in an iOS TextInput.
    input: {
      flex: 1,
      minWidth: 0,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      color: colors.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    fullHeight: { alignSelf: 'stretch' },
    multiline: { minHeight: 2 * sizes.touchTarget, textAlignVertical: 'top' },
  }),
);
