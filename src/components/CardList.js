import { FlatList } from 'react-native';
import { CardListItem } from './CardListItem.js';
import { createThemedStyles } from './theme/createThemedStyles.js';

const MOUNTED_SCREEN_COUNT = 5;

/** A virtualized Card of `renderRow(item)` below a scrolling `header`. Takes FlatList's props. */
export function CardList({ data, renderRow, header, ...listProps }) {
  const styles = useStyles();
  return (
    <FlatList
      data={data}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === data.length - 1}>
          {renderRow(item)}
        </CardListItem>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      windowSize={MOUNTED_SCREEN_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.md },
  header: { gap: spacing.md, marginBottom: spacing.md },
}));
