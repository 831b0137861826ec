import { useNavigation } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { Button } from '../../components/Button.js';
import { spacing } from '../../components/theme/tokens.js';
import { useFontScale } from '../../components/theme/useFontScale.js';
import { selectNextCarFields } from '../../redux/estimates/estimateSelectors.js';
import { useDraftActions } from '../shared/estimates/useDraftActions.js';
import { useFinishLot } from './useFinishLot.js';

/** Done and Next car, for the diagram's footer on route and wholesale work. */
export const NextCarActions = memo(function NextCarActions({ estimateId }) {
  const store = useStore();
  const navigation = useNavigation();
  const hasRoomForIcon = useFontScale() === 1;
  const { deleteIfEmpty } = useDraftActions();
  const finishLot = useFinishLot();

  function leaveCar(navigateAway) {
    // Navigating first keeps the diagram from showing its "deleted" state on the way out.
    navigateAway(selectNextCarFields(store.getState(), estimateId));
    return deleteIfEmpty(estimateId);
  }

  const openScanner = (lotFields) => navigation.replace('NextCar', { lotFields });

  return (
    <>
      <Button compact variant="onBar" label="Done" onPress={() => leaveCar(finishLot)} />
      <Button
        compact
        icon={hasRoomForIcon && ScanBarcode}
        label="Next car"
        onPress={() => leaveCar(openScanner)}
        style={styles.nextButton}
      />
    </>
  );
});

const styles = StyleSheet.create({ nextButton: { flexGrow: 1, paddingHorizontal: spacing.xs } });
