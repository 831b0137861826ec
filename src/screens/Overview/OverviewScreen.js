import { getRecentWeeks, RECENT_WEEK_COUNT } from '@dentwright/domain/dates/periods.js';
import { buildReceivables } from '@dentwright/domain/reports/receivables.js';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { CardList } from '../../components/CardList.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PeriodPicker } from '../../components/period/PeriodPicker.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { selectEstimateRows } from '../../redux/estimates/estimateSelectors.js';
import { selectInvoiceRows } from '../../redux/invoices/invoiceSelectors.js';
import { useBusinessToday } from '../shared/dates/useBusinessToday.js';
import { CompleteIndexes } from '../shared/records/CompleteIndexes.js';
import { useFocusedSelector } from '../shared/records/useFocusedSelector.js';
import { ApprovalRateCard } from './ApprovalRateCard.js';
import { BreakdownCards } from './BreakdownCards.js';
import { DebtorRow } from './DebtorRow.js';
import { ReceivablesCard } from './ReceivablesCard.js';
import { TimelineCard } from './TimelineCard.js';

const TITLE = 'Overview';

export function OverviewScreen({ navigation }) {
  const hasEstimates = useSelector((state) => selectEstimateRows(state).length > 0);
  return (
    <CompleteIndexes kinds={['estimate', 'invoice']} title={TITLE}>
      {hasEstimates ? (
        <Overview />
      ) : (
        <Screen title={TITLE} onBack={navigation.goBack}>
          <EmptyState
            icon={ChartColumn}
            title="Nothing to chart yet"
            message="Once you write and invoice estimates, this shows what you billed, what you collected and who still owes you."
          />
        </Screen>
      )}
    </CompleteIndexes>
  );
}

function Overview() {
  const navigation = useNavigation();
  const today = useBusinessToday();
  const [period, setPeriod] = useState(() => getRecentWeeks(RECENT_WEEK_COUNT, today));
  const invoiceRows = useFocusedSelector(selectInvoiceRows);
  const receivables = useMemo(() => buildReceivables(invoiceRows, today), [invoiceRows, today]);

  return (
    <Screen
      title={TITLE}
      subtitle="Amounts include tax"
      onBack={navigation.goBack}
      scroll={false}
      padded={false}
      footer={
        <Button
          label="Export for accounting"
          icon={FileSpreadsheet}
          onPress={() => navigation.navigate('Export')}
        />
      }
    >
      <CardList
        data={receivables.debtors}
        renderRow={(debtor) => <DebtorRow debtor={debtor} />}
        header={
          <>
            <PeriodPicker period={period} today={today} onChange={setPeriod} />
            <TimelineCard invoiceRows={invoiceRows} period={period} />
            <BreakdownCards invoiceRows={invoiceRows} period={period} />
            <ApprovalRateCard period={period} />
            <ReceivablesCard receivables={receivables} />
            {receivables.debtors.length > 0 && <SectionHeader title="Who owes you" />}
          </>
        }
      />
    </Screen>
  );
}
