import { useState } from 'react';
import { submitForm } from '../../components/form/submitForm.js';
import { useZodForm } from '../../components/form/useZodForm.js';
import { useServices } from '../../services/ServicesContext.js';
import { withErrorToast } from '../shared/errors/withErrorToast.js';
import { useDiscardGuard } from '../shared/forms/useDiscardGuard.js';
import { createEstimateFormSchema, toEstimateFormValues } from './estimateFormValues.js';

/** Starts a form from a whole or partial `estimate`. Later changes of `estimate` are ignored. */
export function useEstimateForm(estimate) {
  const { clock } = useServices();
  const [schema] = useState(() => createEstimateFormSchema(clock.now()));
  const [initialValues] = useState(() => toEstimateFormValues(estimate));
  const form = useZodForm(schema, { defaultValues: initialValues });
  const { dialog, allowLeaving, leaveScreen } = useDiscardGuard(form.formState.isDirty);

  return {
    form,
    initialValues,
    submit: withErrorToast((onValid) => submitForm(form, onValid)),
    discardDialog: dialog,
    allowLeaving,
    leaveScreen,
  };
}
