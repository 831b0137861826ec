import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { lacksHailSize } from '@dentwright/domain/panels/hailSizes.js';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { spacing } from '../../components/theme/tokens.js';

/** Says why a panel's price does not come from the list: overridden, missing or left out. */
export function PriceNotice({ panel, onEditOverride }) {
  const notice = describeNotice(panel, onEditOverride);
  if (!notice) return null;

  const { actions, ...bannerProps } = notice;
  return (
    <Banner {...bannerProps}>
      {actions && !panel.isReadOnly && (
        <Row wrap style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Button key={label} label={label} variant="secondary" compact onPress={onPress} />
          ))}
        </Row>
      )}
    </Banner>
  );
}

function describeNotice({ entry, entryMode, summary, lines, editFields }, onEditOverride) {
  const priceAction = { label: 'Price it', onPress: onEditOverride };

  if (entry.overrideCents !== null) {
    return {
      icon: Pencil,
      title: `Your price: ${formatCents(entry.overrideCents)}`,
      message: entry.overrideReason,
      actions: [
        { label: 'Change price', onPress: onEditOverride },
        {
          label: 'Use list price',
          onPress: () => editFields({ overrideCents: null, overrideReason: '' }),
        },
      ],
    };
  }
  if (summary.needsPrice && entryMode === 'hailCountWithSize' && lacksHailSize(entry)) {
    return {
      tone: 'warning',
      title: 'Choose the majority size',
      message: 'This list prices hail by size.',
    };
  }
  if (summary.needsPrice) {
    const unpricedLabels = lines.filter((line) => line.cents === null).map((line) => line.label);
    return {
      tone: 'warning',
      title: 'Not on this price list',
      message: unpricedLabels.join('; '),
      actions: [
        priceAction,
        { label: 'Leave it out', onPress: () => editFields({ leftOut: true }) },
      ],
    };
  }
  if (summary.leftOut) {
    return {
      title: 'Left out of the total',
      message: 'The unpriced damage prints as not included.',
      actions: [
        priceAction,
        { label: 'Put it back', onPress: () => editFields({ leftOut: false }) },
      ],
    };
  }
  return null;
}

const styles = StyleSheet.create({ actions: { paddingTop: spacing.sm } });
