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
import { MAX_BAR_FONT_SCALE } from '../../components/theme/tokens.js';
import { selectRunningTotal, selectUndoEntries } from '../../redux/damage/damageSelectors.js';
import { undoDamage } from '../../redux/damage/damageThunks.js';
import { NextCarActions } from '../NextCar/NextCarActions.js';
import { useDamageDispatch } from '../shared/useDamageDispatch.js';

export function DiagramFooter({ estimateId, isReadOnly }) {
  const navigation = useNavigation();
  const dispatchDamage = useDamageDispatch();
  const canUndo = useSelector((state) => selectUndoEntries(state, estimateId).length > 0);

  return (
    <>
      <Row wrap justify="flex-end">
        <RunningTotal estimateId={estimateId} />
        <Row>
          {!isReadOnly && (
            <IconButton
              icon={Undo2}
              label="Undo last change"
              variant="onBarFilled"
              disabled={!canUndo}
              onPress={() => dispatchDamage(undoDamage({ estimateId }))}
            />
          )}
          <Button
            label="Review"
            onPress={() => navigation.navigate('Summary', { estimateId }, { pop: true })}
          />
        </Row>
      </Row>
      <NextCarActions estimateId={estimateId} />
    </>
  );
}

function RunningTotal({ estimateId }) {
  const total = useSelector((state) => selectRunningTotal(state, estimateId), shallowEqual);
  const caption = describeTotal(total);

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`Total ${formatCents(total.totalCents)}, ${caption}`}
      style={styles.total}
    >
      <Text variant="caption" color="onBarMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {caption}
      </Text>
      <Money
        cents={total.totalCents}
        variant="display"
        color="onBar"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      />
    </View>
  );
}

function describeTotal({ panelCount, dentCount, unpricedCount }) {
  if (unpricedCount > 0) return `Incomplete · ${unpricedCount} unpriced`;
  if (panelCount === 0) return 'No damage yet';
  return `${formatCount(panelCount, 'panel')} · ${formatCount(dentCount, 'dent')}`;
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } });
