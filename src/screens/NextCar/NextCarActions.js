import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { selectIsLotWork, selectNextCarFields } from '../../redux/estimates/estimateSelectors.js';
import { useDraftActions } from '../shared/useDraftActions.js';
import { useFinishLot } from './useFinishLot.js';

/** Done and Next car, for the diagram's footer. It renders nothing on retail and hail work. */
export const NextCarActions = memo(function NextCarActions({ estimateId }) {
  const store = useStore();
  const navigation = useNavigation();
  const isLotWork = useSelector((state) => selectIsLotWork(state, estimateId));
  const { deleteIfEmpty } = useDraftActions();
  const finishLot = useFinishLot();

  function leaveCar(navigateAway) {
    // Navigating first keeps the diagram from showing its "deleted" state on the way out.
    navigateAway(selectNextCarFields(store.getState(), estimateId));
    return deleteIfEmpty(estimateId);
  }

  const openScanner = (lotFields) => navigation.replace('NextCar', { lotFields });

  if (!isLotWork) return null;
  return (
    <Row>
      <Button
        compact
        variant="onBar"
        icon={Check}
        label="Done"
        onPress={() => leaveCar(finishLot)}
        style={styles.button}
      />
      <Button
        compact
        variant="onBar"
        icon={ScanBarcode}
        label="Next car"
        onPress={() => leaveCar(openScanner)}
        style={styles.button}
      />
    </Row>
  );
});

const styles = StyleSheet.create({ button: { flex: 1 } });
