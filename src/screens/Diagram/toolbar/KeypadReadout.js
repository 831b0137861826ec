import { describePanelPrice } from '@dentwright/domain/panels/describePanel.js';
import { getPanelEntry } from '@dentwright/domain/panels/panelEntries.js';
import { getHailBracketLabel } from '@dentwright/domain/pricing/hailBrackets.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../../components/IconButton.js';
import { Column } from '../../../components/Column.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { spacing } from '../../../components/theme/tokens.js';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { selectPanelSummary } from '../../../redux/damage/damageSelectors.js';
import { panelDeselected } from '../../../redux/damage/damageSlice.js';
import { selectEstimate } from '../../../redux/estimates/selectEstimate.js';
import { selectEstimatePrices } from '../../../redux/prices/priceSelectors.js';

function selectReadout(state, estimateId, panelKey) {
  const { hailCount } = getPanelEntry(selectEstimate(state, estimateId), panelKey);
  return {
    count: formatCount(hailCount, 'dent'),
    bracket: getHailBracketLabel(selectEstimatePrices(state, estimateId), panelKey, hailCount),
    price: describePanelPrice(selectPanelSummary(state, estimateId, panelKey)),
  };
}

export function KeypadReadout({ estimateId, panelKey, panelLabel }) {
  const dispatch = useDispatch();
  const { count, bracket, price } = useSelector(
    (state) => selectReadout(state, estimateId, panelKey),
    shallowEqual,
  );
  useAnnouncement(`${panelLabel}, ${count}, ${price}`);

  return (
    <Row gap="xs" style={styles.readout}>
      <Figure caption={panelLabel} value={count} grow />
      <Figure caption={bracket || 'Price'} value={price} align="flex-end" />
      <IconButton
        icon={ChevronDown}
        label="Hide keypad"
        onPress={() => dispatch(panelDeselected())}
      />
    </Row>
  );
}

function Figure({ caption, value, ...columnProps }) {
  return (
    <Column gap="none" {...columnProps}>
      <Text variant="label" color="textMuted" numberOfLines={1}>
        {caption}
      </Text>
      <Text variant="heading">{value}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: { marginTop: -spacing.xs, paddingLeft: spacing.xs },
});
