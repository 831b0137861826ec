import { needsAssumedHailSize } from '@dentwright/domain/fairPay/compareLists.js';
import { createMissingHailSizePatch } from '@dentwright/domain/panels/hailSizes.js';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { dentToolChanged } from '../../redux/damage/damageSlice.js';
import { useRepriceEstimate } from '../EstimatePricing/useRepriceEstimate.js';

const hasOverride = (panel) => panel.overrideCents != null;

/** Moves the estimate to the compared list, with the hail size that the comparison assumed. */
export function UseListButton({ estimate, priceList, assumedHailSize }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const repriceEstimate = useRepriceEstimate(estimate.id);

  function switchList() {
    const pricing = { priceListId: priceList.id, priceListVersionId: priceList.currentVersionId };
    const needsSize = needsAssumedHailSize(estimate, priceList.prices);
    const damagePatch = needsSize ? createMissingHailSizePatch(estimate, assumedHailSize) : {};
    if (needsSize) dispatch(dentToolChanged({ size: assumedHailSize }));
    navigation.goBack();
    return repriceEstimate(pricing, `Priced with ${priceList.name}`, damagePatch);
  }

  return (
    <>
      {Object.values(estimate.panels ?? {}).some(hasOverride) && (
        <Text variant="secondary" color="textMuted">
          Panels that you priced yourself keep your price.
        </Text>
      )}
      <Button label="Use this list" onPress={switchList} />
    </>
  );
}
