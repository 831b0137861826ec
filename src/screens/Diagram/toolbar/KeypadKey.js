import { IconButton } from '../../../components/IconButton.js';
import { Text } from '../../../components/Text.js';
import { createThemedStyles } from '../../../components/theme/createThemedStyles.js';

/** Shows `icon` when given, and `label` otherwise. */
export function KeypadKey({ label, icon, isPrimary = false, onPress }) {
  const styles = useStyles();
  return (
    <IconButton
      label={label}
      icon={icon}
      variant="filled"
      color={isPrimary ? 'onAction' : 'text'}
      onPress={onPress}
      style={[styles.key, isPrimary && styles.primary]}
    >
      <Text variant="title">{label}</Text>
    </IconButton>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  key: { flex: 1, borderRadius: radii.md },
  primary: { backgroundColor: colors.actionFill },
}));
