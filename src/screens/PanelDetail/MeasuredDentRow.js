import { describeMeasuredDent } from '@dentwright/domain/pricing/damageLabels.js';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { ControlRow } from '../../components/ControlRow.js';
import { IconButton } from '../../components/IconButton.js';
import { MeasuredDentFields } from '../../components/MeasuredDentFields.js';
import { spacing } from '../../components/theme/tokens.js';
import { describeLinePrice } from './describeLinePrice.js';

export function MeasuredDentRow({ panel, dent, ordinal, onRemove }) {
  const description = describeMeasuredDent(dent);
  const editDent = (fields) => panel.editItems({ dents: { [dent.id]: fields } }, dent.id);

  return (
    <View role="group" aria-label={`Measured dent ${ordinal}`}>
      <ControlRow label={description} description={describeLinePrice(panel, `dent:${dent.id}`)}>
        {!panel.isReadOnly && (
          <IconButton
            icon={Trash2}
            label={`Remove ${description}`}
            onPress={() => onRemove(dent.id)}
          />
        )}
      </ControlRow>
      {!panel.isReadOnly && (
        <View style={styles.fields}>
          <MeasuredDentFields dent={dent} onChange={editDent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
