import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Money } from '../../components/Money.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { sizes, spacing } from '../../components/theme/tokens.js';
import { useIsTallWindow } from '../../components/useIsTallWindow.js';
import { selectRunningTotal, selectUndoEntries } from '../../redux/damage/damageSelectors.js';
import { undoDamage } from '../../redux/damage/damageThunks.js';
import { selectIsLotWork } from '../../redux/estimates/estimateSelectors.js';
import { NextCarActions } from '../NextCar/NextCarActions.js';
import { useDispatchWithErrorToast } from '../shared/errors/useDispatchWithErrorToast.js';

export function DiagramFooter({ estimateId, isReadOnly }) {
  const navigation = useNavigation();
  const dispatchWithErrorToast = useDispatchWithErrorToast();
  const canUndo = useSelector((state) => selectUndoEntries(state, estimateId).length > 0);
  const isLotWork = useSelector((state) => selectIsLotWork(state, estimateId));

  const openSummary = () => navigation.navigate('Summary', { estimateId }, { pop: true });
  const undoButton = !isReadOnly && (
    <IconButton
      icon={Undo2}
      label="Undo last change"
      variant="onBarFilled"
      disabled={!canUndo}
      onPress={() => dispatchWithErrorToast(undoDamage({ estimateId }))}
      style={isLotWork && styles.compactUndo}
    />
  );

  // Four buttons leave no room beside them, and a second full row would cover the rear bumper.
  if (isLotWork) {
    return (
      <>
        <RunningTotal estimateId={estimateId} isOneLine />
        <Row wrap>
          {undoButton}
          <Button compact variant="onBar" label="Review" onPress={openSummary} />
          <NextCarActions estimateId={estimateId} />
        </Row>
      </>
    );
  }
  return (
    <Row wrap justify="flex-end">
      <RunningTotal estimateId={estimateId} />
      <Row>
        {undoButton}
        <Button label="Review" onPress={openSummary} />
      </Row>
    </Row>
  );
}

function RunningTotal({ estimateId, isOneLine = false }) {
  const isLarge = useIsTallWindow() || !isOneLine;
  const total = useSelector((state) => selectRunningTotal(state, estimateId), shallowEqual);
  const caption = describeTotal(total);

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`Total ${formatCents(total.totalCents)}, ${caption}`}
      style={isOneLine ? styles.oneLineTotal : styles.total}
    >
      <Text variant="caption" color="onBarMuted">
        {caption}
      </Text>
      <Money
        cents={total.totalCents}
        variant={isLarge ? 'display' : 'title'}
        allowFontScaling={!isLarge}
        color="onBar"
      />
    </View>
  );
}

function describeTotal({ panelCount, dentCount, unpricedCount }) {
  if (unpricedCount > 0) return `Incomplete · ${unpricedCount} unpriced`;
  if (panelCount === 0) return 'No damage yet';
  return `${formatCount(panelCount, 'panel')} · ${formatCount(dentCount, 'dent')}`;
}

const styles = StyleSheet.create({
  total: { flexGrow: 1 },
  oneLineTotal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
  },
  compactUndo: { width: sizes.touchTarget, height: sizes.touchTarget },
});
