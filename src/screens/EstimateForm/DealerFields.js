import { isLotWork } from '@dentwright/domain/estimates/workTypes.js';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { FieldRow } from '../../components/FieldRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { selectCustomer } from '../../redux/customers/customerSelectors.js';
import { ReferenceField } from './ReferenceField.js';

const FIELD_NAMES = ['stockNumber', 'roNumber', 'poNumber', 'odometer'];

/** Outside lot work it stays folded until it is asked for, holds a value, or a PO is needed. */
export function DealerFields({ form }) {
  const [customerId, workType] = useWatch({
    control: form.control,
    name: ['customerId', 'workType'],
  });
  const needsPo = useSelector((state) => selectCustomer(state, customerId)?.needsPo);
  const [isExpanded, setIsExpanded] = useState(() => form.getValues(FIELD_NAMES).some(Boolean));

  if (!isExpanded && !needsPo && !isLotWork(workType)) {
    return (
      <Button
        compact
        variant="plain"
        icon={Plus}
        label="Stock, RO, PO or odometer"
        onPress={() => setIsExpanded(true)}
        style={styles.expandButton}
      />
    );
  }

  // Once something is typed here, choosing another customer must not fold it away.
  const fieldProps = { form, onChangeText: () => setIsExpanded(true) };
  return (
    <>
      <SectionHeader title="Dealer details (optional)" />
      <FieldRow>
        <ReferenceField
          {...fieldProps}
          name="stockNumber"
          nextName="roNumber"
          label="Stock number"
        />
        <ReferenceField {...fieldProps} name="roNumber" nextName="poNumber" label="RO number" />
      </FieldRow>
      <FieldRow>
        <ReferenceField
          {...fieldProps}
          name="poNumber"
          nextName="odometer"
          label="PO number"
          hint={needsPo ? 'Needed here or on the invoice' : undefined}
        />
        <ReferenceField {...fieldProps} name="odometer" label="Odometer" inputMode="numeric" />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({ expandButton: { alignSelf: 'flex-start' } });
