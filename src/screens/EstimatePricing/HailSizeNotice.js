import { needsAssumedHailSize } from '@dentwright/domain/fairPay/compareLists.js';
import { DENT_SIZE_LABELS, DENT_SIZES } from '@dentwright/domain/panels/panels.js';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { spacing } from '../../components/theme/tokens.js';
import { fillMissingHailSizes } from '../../redux/damage/hailKeypadThunks.js';
import { selectEstimatePrices } from '../../redux/prices/priceSelectors.js';
import { useDispatchWithErrorToast } from '../shared/errors/useDispatchWithErrorToast.js';

/** Shows when hail that was counted without a size has moved to a list that prices by size. */
export function HailSizeNotice({ estimate }) {
  const dispatchWithErrorToast = useDispatchWithErrorToast();
  const prices = useSelector((state) => selectEstimatePrices(state, estimate.id));
  if (!prices || !needsAssumedHailSize(estimate, prices)) return null;

  return (
    <Banner
      title="What size are most dents?"
      message="This list prices hail by size. You can then change it on any panel."
    >
      <Row wrap style={styles.sizes}>
        {DENT_SIZES.map((hailSize) => (
          <Button
            key={hailSize}
            compact
            variant="secondary"
            label={DENT_SIZE_LABELS[hailSize]}
            onPress={() =>
              dispatchWithErrorToast(fillMissingHailSizes({ estimateId: estimate.id, hailSize }))
            }
            style={styles.size}
          />
        ))}
      </Row>
    </Banner>
  );
}

const styles = StyleSheet.create({
  sizes: { paddingTop: spacing.sm },
  size: { flexGrow: 1, minWidth: '47%' },
});
