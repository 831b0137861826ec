import { xeroSettingsSchema } from '@dentwright/domain/reports/exports/xeroLayout.js';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { submitForm } from '../../components/form/submitForm.js';
import { useZodForm } from '../../components/form/useZodForm.js';
import { prepareExportFiles } from '../../redux/reports/exportThunks.js';
import { editSettings } from '../../redux/settings/editSettings.js';
import { selectSettings } from '../../redux/settings/settingsSelectors.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';

/** Creates the files of `plan`. For Xero it first checks and saves the values of `xeroForm`. */
export function useExportFiles(plan) {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const [files, setFiles] = useState([]);
  const [progressFraction, setProgressFraction] = useState(null);
  const xeroForm = useZodForm(xeroSettingsSchema, {
    defaultValues: {
      xeroAccountCode: settings?.xeroAccountCode ?? '',
      xeroTaxType: settings?.xeroTaxType ?? '',
    },
  });

  async function prepareFiles() {
    setFiles(await dispatch(prepareExportFiles(plan, setProgressFraction)));
  }

  async function prepareXeroFiles(patch) {
    await dispatch(editSettings(patch));
    await prepareFiles();
  }

  async function createFiles() {
    setProgressFraction(0);
    const creation =
      plan.format === 'xero' ? submitForm(xeroForm, prepareXeroFiles) : prepareFiles();
    await creation.catch(showErrorToast);
    setProgressFraction(null);
  }

  return { xeroForm, progressFraction, files, createFiles, discardFiles: () => setFiles([]) };
}
