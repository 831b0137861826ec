import { approverSchema, PARTY_OPTIONS } from '@dentwright/domain/approvals/approver.js';
import { canHaveClaim } from '@dentwright/domain/claims/claim.js';
import Signature from 'lucide-react-native/icons/signature';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FormChoiceField } from '../../components/form/FormChoiceField.js';
import { FormTextField } from '../../components/form/FormTextField.js';
import { submitForm } from '../../components/form/submitForm.js';
import { useZodForm } from '../../components/form/useZodForm.js';
import { Screen } from '../../components/Screen.js';
import { CustomerCopy } from '../EstimateLines/CustomerCopy.js';

export function ReviewStep({ version, terms, signer, onContinue, ...screenProps }) {
  const { inputs } = version;
  const form = useZodForm(approverSchema, { defaultValues: signer });

  function suggestName(party) {
    form.setValue(
      'approverName',
      party === 'insurer' ? (inputs.adjusterName ?? '') : inputs.customerName,
    );
  }

  return (
    <Screen
      footer={
        <Button
          label="Continue to sign"
          icon={Signature}
          onPress={() => submitForm(form, onContinue)}
        />
      }
      {...screenProps}
    >
      <CustomerCopy version={version} terms={terms} />
      <Card padded>
        {canHaveClaim(inputs) && (
          <FormChoiceField
            form={form}
            name="party"
            label="Signing as"
            options={PARTY_OPTIONS}
            onChange={suggestName}
          />
        )}
        <FormTextField
          form={form}
          name="approverName"
          label="Your name"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Card>
    </Screen>
  );
}
