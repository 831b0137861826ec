import { isLotWork } from '@dentwright/domain/estimates/workTypes.js';
import { describePrices } from '@dentwright/domain/priceLists/priceLists.js';
import Tag from 'lucide-react-native/icons/tag';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Column } from '../../components/Column.js';
import { selectListsWithPrices } from '../../redux/prices/priceSelectors.js';
import { PriceListField } from '../EstimatePricing/PriceListField.js';
import { setFormValue } from './setFormValue.js';

/** Dealers usually pay by the car, so lot work on a built-in matrix is offered that rate. */
function findSuggestedList(priceLists, workType, currentListId) {
  const isOnMatrix = priceLists.some(({ id, builtIn }) => id === currentListId && builtIn);
  if (!isLotWork(workType) || !isOnMatrix) return undefined;
  return priceLists.find(({ archived, prices }) => !archived && prices.flatRate?.per === 'car');
}

/**
 * The form's `priceListId` is null until a list is picked. `selectListId(state, values)` returns the
 * list that saving would use.
 */
export function FormPriceListField({ form, selectListId }) {
  const [workType, customerId, priceListId] = useWatch({
    control: form.control,
    name: ['workType', 'customerId', 'priceListId'],
  });
  const listId = useSelector((state) => selectListId(state, { workType, customerId, priceListId }));
  const suggestedList = findSuggestedList(useSelector(selectListsWithPrices), workType, listId);
  const pickList = (priceList) => setFormValue(form, 'priceListId', priceList.id);

  return (
    <Column gap="none">
      <PriceListField workType={workType} value={listId} onChange={pickList} />
      {suggestedList && (
        <Button
          compact
          variant="plain"
          icon={Tag}
          label={`Use ${describePrices(suggestedList.prices)}`}
          onPress={() => pickList(suggestedList)}
          style={styles.suggestion}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ suggestion: { alignSelf: 'flex-start' } });
