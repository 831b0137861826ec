import { View } from 'react-native';
import { RowInsetContext } from './RowInsetContext.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { spacing } from './theme/tokens.js';

/** Wraps each row of a FlatList so that the rows together look like one Card. */
export function CardListItem({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      <RowInsetContext value={spacing.lg}>{children}</RowInsetContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  item: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderWidth: sizes.hairline,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: sizes.hairline,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  last: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
}));
