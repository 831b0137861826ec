import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { memo } from 'react';
import { Pressable } from 'react-native';
import { AmountHeadline } from '../../components/AmountHeadline.js';
import { CardListItem } from '../../components/CardListItem.js';
import { Chip } from '../../components/Chip.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { formatListTime } from '../shared/dates/formatListTime.js';
import { EstimateChips } from '../shared/estimates/EstimateChips.js';

const ACCESSIBILITY_ACTIONS = [{ name: 'showMenu', label: 'More actions' }];

function describeRow(row, showsCustomer) {
  const [title, ...details] = [
    showsCustomer && row.customerName,
    formatVehicle(row),
    !showsCustomer && row.number,
    row.color,
    row.stockNumber && `Stock\u00a0${row.stockNumber}`,
  ].filter(Boolean);
  return { title, subtitle: details.join(' · ') };
}

export const EstimateRow = memo(function EstimateRow({
  row,
  authorName,
  showsCustomer,
  today,
  isFirst,
  isLast,
  onOpen,
  onShowMenu,
}) {
  const styles = useStyles();
  const { title, subtitle } = describeRow(row, showsCustomer);
  return (
    <CardListItem isFirst={isFirst} isLast={isLast}>
      <Pressable
        role="button"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onShowMenu(row)}
        onPress={() => onOpen(row)}
        onLongPress={() => onShowMenu(row)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <AmountHeadline title={title} cents={row.total} isCanceled={row.declined} />
        <Row align="flex-start">
          <Text variant="secondary" color="textMuted" numberOfLines={4} style={styles.fill}>
            {subtitle}
          </Text>
          <Text variant="secondary" color="textMuted">
            {formatListTime(row.createdAt, today)}
          </Text>
        </Row>
        <EstimateChips estimate={row} style={styles.chips}>
          {row.unpricedCount > 0 && <Chip label="Needs a price" tone="warning" />}
          {Boolean(authorName) && (
            <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.author}>
              {authorName}
            </Text>
          )}
        </EstimateChips>
      </Pressable>
    </CardListItem>
  );
});

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.xxs },
  pressed: { backgroundColor: colors.pressed },
  fill: { flex: 1 },
  chips: { marginTop: spacing.xs },
  author: { marginLeft: 'auto', flexShrink: 1 },
}));
