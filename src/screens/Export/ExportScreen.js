import { ALL_TIME } from '@dentwright/domain/dates/periods.js';
import { EXPORT_FORMAT_LABELS, planExport } from '@dentwright/domain/reports/exports/planExport.js';
import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { FormTextField } from '../../components/form/FormTextField.js';
import { PeriodPicker } from '../../components/period/PeriodPicker.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { selectInvoiceRows } from '../../redux/invoices/invoiceSelectors.js';
import { selectIndexRows } from '../../redux/records/recordSelectors.js';
import { useBusinessToday } from '../shared/dates/useBusinessToday.js';
import { toOptions } from '../shared/forms/toOptions.js';
import { CompleteIndexes } from '../shared/records/CompleteIndexes.js';
import { useFocusedSelector } from '../shared/records/useFocusedSelector.js';
import { ExportFilesSheet } from './ExportFilesSheet.js';
import { LaterVoids } from './LaterVoids.js';
import { PlanCard } from './PlanCard.js';
import { useExportFiles } from './useExportFiles.js';

const TITLE = 'Export for accounting';
const FORMAT_OPTIONS = toOptions(EXPORT_FORMAT_LABELS);

const selectExportRows = (state) => selectIndexRows(state, 'invoiceExport');

/** A business uses one accounting program, so the screen opens on the last one that it exported to. */
function getInitialFormat(exportRows) {
  return exportRows.find(({ format }) => format !== 'payments')?.format ?? 'quickbooks';
}

export function ExportScreen() {
  return (
    <CompleteIndexes kinds={['invoice', 'invoiceExport']} title={TITLE}>
      <ExportForm />
    </CompleteIndexes>
  );
}

function ExportForm() {
  const navigation = useNavigation();
  const today = useBusinessToday();
  const invoiceRows = useFocusedSelector(selectInvoiceRows);
  const exportRows = useSelector(selectExportRows);
  const [format, setFormat] = useState(() => getInitialFormat(exportRows));
  const [period, setPeriod] = useState(ALL_TIME);
  const [includesExported, setIncludesExported] = useState(false);
  const plan = useMemo(
    () => planExport({ format, period, includesExported, invoiceRows, exportRows }),
    [format, period, includesExported, invoiceRows, exportRows],
  );
  const { xeroForm, progressFraction, files, createFiles, discardFiles } = useExportFiles(plan);
  const isEmpty = plan.items.length + plan.voidItems.length === 0;

  return (
    <Screen
      title={TITLE}
      onBack={navigation.goBack}
      footer={
        <>
          {progressFraction !== null && (
            <ProgressBar label="Creating the files" fraction={progressFraction} />
          )}
          <Button
            label="Create files"
            icon={FileSpreadsheet}
            disabled={isEmpty}
            onPress={createFiles}
          />
        </>
      }
    >
      <SegmentedControl
        fill
        label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
        disabled={progressFraction !== null}
      />
      <PeriodPicker allowsAllTime period={period} today={today} onChange={setPeriod} />
      <PlanCard
        plan={plan}
        includesExported={includesExported}
        onChangeIncludesExported={setIncludesExported}
      />
      {format === 'xero' && (
        <>
          <FormTextField
            form={xeroForm}
            name="xeroAccountCode"
            nextName="xeroTaxType"
            label="Account code"
            hint="Your sales account in Xero's chart of accounts"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField
            form={xeroForm}
            name="xeroTaxType"
            label="Tax type"
            hint="The tax rate's name, exactly as Xero shows it"
            autoCorrect={false}
          />
        </>
      )}
      <LaterVoids plan={plan} />
      <ExportFilesSheet format={format} files={files} onClose={discardFiles} />
    </Screen>
  );
}
