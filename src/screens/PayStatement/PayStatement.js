import { formatDate } from '@dentwright/domain/dates/formatDate.js';
import { formatShortDate } from '@dentwright/domain/dates/formatPeriod.js';
import { getPeriod } from '@dentwright/domain/dates/periods.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import {
  describePayJobs,
  describePosting,
  listAdjustments,
  PROVISIONAL_MESSAGE,
} from '@dentwright/domain/pay/describePay.js';
import { buildPayStatement } from '@dentwright/domain/pay/payStatement.js';
import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardList } from '../../components/CardList.js';
import { Chip } from '../../components/Chip.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PeriodPicker } from '../../components/period/PeriodPicker.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { selectPayeeLookup, selectPayeeRows } from '../../redux/pay/paySelectors.js';
import { sharePayStatementPdf } from '../../redux/pay/payThunks.js';
import { useBusinessToday } from '../shared/dates/useBusinessToday.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';
import { PayFigures } from '../shared/pay/PayFigures.js';
import { PayRow } from '../shared/pay/PayRow.js';
import { PayEntrySheet } from './PayEntrySheet.js';
import { PayRateCard } from './PayRateCard.js';

function StatementRow({ line, onPress }) {
  const { row, postings } = line;
  const details = [
    `Invoice ${row.invoiceNumber} · ${formatDate(row.invoiceDate)}`,
    ...listAdjustments(postings).map(describePosting),
  ];
  return (
    <PayRow
      title={describePayJobs(row)}
      subtitle={details.join('\n')}
      chip={row.isProvisional && <Chip label="Provisional" tone="accent" />}
      figures={line}
      onPress={onPress}
    />
  );
}

function StatementTotals({ statement }) {
  const { openingCents, period } = statement;
  return (
    <Card padded role="group" aria-label="Totals">
      <PayFigures figures={statement} />
      <Text variant="secondary" color="textMuted">
        Earned when invoiced, collected as the customer pays.
        {openingCents !== 0 &&
          ` ${formatCents(openingCents)} was outstanding before ${formatShortDate(period.startDate)}.`}
      </Text>
    </Card>
  );
}

export function PayStatement({ title, payeeId, initialPeriod }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useBusinessToday();
  const [period, setPeriod] = useState(() => initialPeriod ?? getPeriod('month', today));
  const [selectedRowId, setSelectedRowId] = useState(null);
  const payee = useSelector(selectPayeeLookup)(payeeId);
  const rows = useSelector((state) => selectPayeeRows(state, payeeId));
  const statement = useMemo(() => buildPayStatement(rows, period), [rows, period]);
  const { lines } = statement;
  // Zeros would read as "earned nothing" to someone whose pay has not been set up.
  const showsFigures = payee.pct !== null || rows.length > 0;

  const shareStatement = () =>
    dispatch(sharePayStatementPdf({ statement, payeeName: payee.name })).catch(showErrorToast);

  return (
    <Screen
      title={title}
      subtitle={payee.name}
      onBack={navigation.goBack}
      scroll={false}
      padded={false}
      footer={
        showsFigures && <Button label="Share statement" icon={Share} onPress={shareStatement} />
      }
    >
      <CardList
        data={lines}
        keyExtractor={({ row }) => row.id}
        renderRow={(line) => (
          <StatementRow line={line} onPress={() => setSelectedRowId(line.row.id)} />
        )}
        header={
          <>
            {showsFigures && <PeriodPicker period={period} today={today} onChange={setPeriod} />}
            {showsFigures && <StatementTotals statement={statement} />}
            {lines.some(({ row }) => row.isProvisional) && <Banner message={PROVISIONAL_MESSAGE} />}
            <PayRateCard payee={payee} />
            {lines.length > 0 && <SectionHeader title="Jobs" />}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={HandCoins}
            title={showsFigures ? 'No pay in this period' : 'No pay yet'}
            message="A share shows here once its job is invoiced."
          />
        }
      />
      <PayEntrySheet
        row={rows.find(({ id }) => id === selectedRowId)}
        onClose={() => setSelectedRowId(null)}
      />
    </Screen>
  );
}
