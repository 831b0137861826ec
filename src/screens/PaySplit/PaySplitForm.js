import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { listActiveBillings } from '@dentwright/domain/invoices/billings.js';
import { sumField } from '@dentwright/domain/money/sumField.js';
import { splitEvenly } from '@dentwright/domain/pay/divideJob.js';
import { paySplitFormSchema } from '@dentwright/domain/pay/payFormSchemas.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FormPercentField } from '../../components/form/FormPercentField.js';
import { submitForm } from '../../components/form/submitForm.js';
import { useZodForm } from '../../components/form/useZodForm.js';
import { ListRow } from '../../components/ListRow.js';
import { Money } from '../../components/Money.js';
import { Screen } from '../../components/Screen.js';
import { showToast } from '../../components/toast/showToast.js';
import { setPaySplit } from '../../redux/pay/payThunks.js';
import { selectRecord } from '../../redux/records/recordSelectors.js';
import { selectSettings } from '../../redux/settings/settingsSelectors.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';
import { useEstimateVersion } from '../shared/estimates/useEstimateVersion.js';
import { useDiscardGuard } from '../shared/forms/useDiscardGuard.js';
import { SplitPreview } from './SplitPreview.js';
import { TechnicianFields } from './TechnicianFields.js';
import { useJobDivision } from './useJobDivision.js';

function InvoicedShares({ billings, hasUnbilledAmount }) {
  const navigation = useNavigation();
  return (
    <>
      <Banner
        title="Shares are fixed when invoiced"
        message={`Open an invoice to see or correct them.${hasUnbilledAmount ? ' The split below is for the supplement.' : ''}`}
      />
      <Card>
        {billings.map(({ id, number, cents }) => (
          <ListRow
            key={id}
            title={`Invoice ${number}`}
            trailing={<Money cents={cents} />}
            onPress={() => navigation.navigate('InvoicePay', { invoiceId: id })}
          />
        ))}
      </Card>
    </>
  );
}

export function PaySplitForm({ estimateId, title }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { estimate, version } = useEstimateVersion(estimateId);
  const paySplit = useSelector((state) => selectRecord(state, 'paySplit', estimateId));
  const defaultHostCutPct = useSelector((state) => selectSettings(state)?.hostCutPct ?? 0);
  const form = useZodForm(paySplitFormSchema, {
    defaultValues: {
      shares: paySplit?.shares ?? splitEvenly([estimate.authorId]),
      hostCutPct: paySplit?.hostCutPct ?? null,
    },
  });
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  const billings = listActiveBillings(estimate);
  const unbilledCents = version.priced.totalCents - sumField(billings, 'cents');
  const isEditable = billings.length === 0 || unbilledCents > 0;
  const division = useJobDivision({ form, cents: unbilledCents, defaultHostCutPct });

  async function saveSplit(values) {
    await dispatch(setPaySplit(estimate, values));
    discardGuard.leaveScreen();
    showToast({ message: 'Pay split saved' });
  }

  return (
    <Screen
      title={title}
      subtitle={joinParts([formatVehicle(estimate), estimate.number])}
      onBack={navigation.goBack}
      footer={
        isEditable && (
          <Button
            label="Save split"
            onPress={() => submitForm(form, saveSplit).catch(showErrorToast)}
          />
        )
      }
    >
      {billings.length > 0 && <InvoicedShares billings={billings} hasUnbilledAmount={isEditable} />}
      {isEditable && (
        <>
          <TechnicianFields form={form} division={division} />
          <FormPercentField
            form={form}
            name="hostCutPct"
            label="Host shop's cut"
            optional
            placeholder={String(defaultHostCutPct)}
            hint={`Off the top. Leave empty for your default of ${defaultHostCutPct}%.`}
          />
          {division && <SplitPreview division={division} />}
        </>
      )}
      {discardGuard.dialog}
    </Screen>
  );
}
