import { Pressable } from 'react-native';
import { Card } from './Card.js';
import { Column } from './Column.js';
import { Row } from './Row.js';
import { SectionHeader } from './SectionHeader.js';
import { Text } from './Text.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { useFontScale } from './theme/useFontScale.js';
import { useTheme } from './theme/useTheme.js';

// Four fit across the smallest phone, at the default text size.
const MIN_TILE_WIDTH = 80;

function MenuTile({ item: { label, description, icon: Icon, destructive }, onPress }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  return (
    <Pressable
      role="button"
      accessibilityHint={description}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, { flexBasis }, pressed && styles.pressed]}
    >
      <Icon color={destructive ? colors.danger : colors.action} size={sizes.icon} />
      <Text variant="label" color={destructive ? 'danger' : 'text'} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

/** Up to four menu `items` side by side under `title`. `children` are rows below them. */
export function MenuSection({ title, items, onSelect, children }) {
  return (
    <Column gap="xs" role="group" aria-label={title}>
      <SectionHeader title={title} />
      <Card>
        <Row wrap gap="none" align="stretch">
          {items.filter(Boolean).map((item) => (
            <MenuTile key={item.label} item={item} onPress={() => onSelect(item)} />
          ))}
        </Row>
        {children}
      </Card>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.pressed },
}));
