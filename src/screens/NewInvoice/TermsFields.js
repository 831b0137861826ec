import { StyleSheet } from 'react-native';
import { FormNumberField } from '../../components/form/FormNumberField.js';
import { FormTextField } from '../../components/form/FormTextField.js';
import { Row } from '../../components/Row.js';

export function PoNumberField({ isRequired, ...fieldProps }) {
  return (
    <FormTextField
      name="poNumber"
      label="PO number"
      optional={!isRequired}
      hint={isRequired ? 'This customer needs one' : undefined}
      autoCapitalize="characters"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function TermsFields({ form, isPoRequired }) {
  return (
    <Row gap="md" align="flex-start">
      <PoNumberField form={form} isRequired={isPoRequired} style={styles.poNumber} />
      <FormNumberField
        form={form}
        name="termsDays"
        label="Days to pay"
        emptyValue={0}
        placeholder="On receipt"
        style={styles.termsDays}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ poNumber: { flex: 3 }, termsDays: { flex: 2 } });
