import {
  centsSchema,
  createRequiredNameSchema,
} from '@dentwright/domain/validation/fieldSchemas.js';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { Button } from '../../../components/Button.js';
import { FormMoneyField } from '../../../components/form/FormMoneyField.js';
import { FormTextField } from '../../../components/form/FormTextField.js';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { showUndoToast } from '../../../components/toast/showToast.js';
import { addFreeLine, editFreeLine } from '../../../redux/estimates/freeLineThunks.js';
import { showErrorToast } from '../../shared/errors/showErrorToast.js';
import { FormSheet } from '../../shared/forms/FormSheet.js';

const freeLineFormSchema = z.object({
  description: createRequiredNameSchema('Describe the charge'),
  cents: centsSchema,
});

/** Edits the free line `lineId`, or adds one when there is no `lineId`. */
export function FreeLineSheet({ estimate, lineId, visible, onClose }) {
  const dispatch = useDispatch();
  const estimateId = estimate.id;
  const { description = '', cents = null } = estimate.lines?.[lineId] ?? {};
  const initialValues = { description, cents };
  const form = useZodForm(freeLineFormSchema, { defaultValues: initialValues });

  const editLine = (fields) => dispatch(editFreeLine({ estimateId, lineId, fields }));
  const addLine = (values) => dispatch(addFreeLine({ estimateId, ...values }));
  const setRemoved = (removed) => editLine({ removed }).catch(showErrorToast);

  function removeLine() {
    onClose();
    setRemoved(true);
    showUndoToast('Line removed', () => setRemoved(false));
  }

  return (
    <FormSheet
      title={lineId ? 'Edit line' : 'Add a line'}
      form={form}
      initialValues={initialValues}
      visible={visible}
      onSave={lineId ? editLine : addLine}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="description"
        nextName="cents"
        label="Description"
        placeholder="Touch-up paint, trip charge"
      />
      <FormMoneyField form={form} name="cents" label="Amount" />
      {Boolean(lineId) && (
        <Button
          label="Remove line"
          variant="dangerPlain"
          icon={Trash2}
          compact
          onPress={removeLine}
        />
      )}
    </FormSheet>
  );
}
