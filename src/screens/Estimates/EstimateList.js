import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { ROWS_PER_SCREEN } from '../../redux/estimates/estimateListSlice.js';
import { selectResidentRecords } from '../../redux/records/recordSelectors.js';
import { useLocalDayStart } from '../shared/dates/useLocalDayStart.js';
import { EstimateMenu } from './EstimateMenu.js';
import { EstimateRow } from './EstimateRow.js';

// A keystroke in the search field can replace every mounted row, so few are kept mounted.
const MOUNTED_SCREEN_COUNT = 5;

// Rows hold no state, so keying by index lets new results update the mounted views in place.
const getRowKey = (row, index) => String(index);

/** A list of estimate index `rows` below a scrolling `header`. Other props go to the FlatList. */
export function EstimateList({ rows, showsAuthors, showsCustomers, header, ...listProps }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const members = useSelector((state) => selectResidentRecords(state, 'member'));
  const [menuRow, setMenuRow] = useState(null);
  const today = useLocalDayStart();

  const openEstimate = useCallback(
    ({ id, status }) =>
      navigation.navigate(status === 'draft' ? 'Diagram' : 'Summary', { estimateId: id }),
    [navigation],
  );
  const findAuthorName = (row) => members.find((member) => member.id === row.authorId)?.name;

  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={getRowKey}
        renderItem={({ item, index }) => (
          <EstimateRow
            row={item}
            authorName={showsAuthors ? findAuthorName(item) : undefined}
            showsCustomer={showsCustomers}
            today={today}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onOpen={openEstimate}
            onShowMenu={setMenuRow}
          />
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        initialNumToRender={ROWS_PER_SCREEN}
        maxToRenderPerBatch={ROWS_PER_SCREEN}
        windowSize={MOUNTED_SCREEN_COUNT}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...listProps}
      />
      <EstimateMenu row={menuRow} onClose={() => setMenuRow(null)} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.md, paddingBottom: spacing.xs },
  header: { gap: spacing.md, marginBottom: spacing.md },
}));
