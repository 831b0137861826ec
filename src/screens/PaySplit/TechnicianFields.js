import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { splitEvenly, sumSplitPct } from '@dentwright/domain/pay/divideJob.js';
import { MAX_TECHNICIANS_PER_JOB } from '@dentwright/domain/pay/payKinds.js';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { FormPercentField } from '../../components/form/FormPercentField.js';
import { IconButton } from '../../components/IconButton.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { selectPayeeLookup, selectPayees } from '../../redux/pay/paySelectors.js';
import { describePayRate } from '../shared/pay/describePayRate.js';

/** Edits the `shares` of `form`. Adding or removing a technician splits the job evenly again. */
export function TechnicianFields({ form, division }) {
  const payees = useSelector(selectPayees);
  const getPayee = useSelector(selectPayeeLookup);
  const [isAdding, setIsAdding] = useState(false);
  const { fields, replace } = useFieldArray({ control: form.control, name: 'shares' });
  const userIds = fields.map(({ userId }) => userId);
  const candidates = payees.filter(
    ({ id, role, isActive }) => isActive && role !== 'host' && !userIds.includes(id),
  );

  const addTechnician = (userId) => replace(splitEvenly([...userIds, userId]));
  const removeTechnician = (userId) => replace(splitEvenly(userIds.filter((id) => id !== userId)));

  // The keyboard covers the full preview on a small phone.
  function describeShare(userId) {
    const payee = getPayee(userId);
    const share = division?.shares.find((candidate) => candidate.userId === userId);
    return share && payee.pct !== null
      ? `Earns ${formatCents(share.cents)}`
      : describePayRate(payee);
  }

  return (
    <>
      {fields.map(({ id, userId }, index) => (
        <FormPercentField
          key={id}
          form={form}
          name={`shares.${index}.pct`}
          label={`${getPayee(userId).name}'s part`}
          hint={describeShare(userId)}
          trailing={
            fields.length > 1 && (
              <IconButton
                icon={X}
                label={`Remove ${getPayee(userId).name}`}
                onPress={() => removeTechnician(userId)}
              />
            )
          }
        />
      ))}
      <SplitTotalNotice form={form} />
      {candidates.length > 0 && fields.length < MAX_TECHNICIANS_PER_JOB && (
        <Button
          label="Add a technician"
          icon={UserPlus}
          variant="secondary"
          compact
          onPress={() => setIsAdding(true)}
        />
      )}
      <OptionSheet
        visible={isAdding}
        title="Add a technician"
        options={candidates.map((payee) => ({
          value: payee.id,
          label: payee.name,
          description: describePayRate(payee),
        }))}
        onSelect={addTechnician}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}

/** The sum is wrong between two keystrokes too, so it becomes an error only after a submit. */
function SplitTotalNotice({ form: { control } }) {
  const totalPct = sumSplitPct(useWatch({ control, name: 'shares' }));
  const { isSubmitted } = useFormState({ control });
  if (totalPct === 100 || Number.isNaN(totalPct)) return null;
  return (
    <Banner
      tone={isSubmitted ? 'error' : 'info'}
      message={`The parts add up to ${totalPct}%. They must add up to 100%.`}
    />
  );
}
