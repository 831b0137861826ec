import { getPeriod } from '@dentwright/domain/dates/periods.js';
import { summarizeTeamPay } from '@dentwright/domain/pay/teamPay.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { CardList } from '../../components/CardList.js';
import { Chip } from '../../components/Chip.js';
import { PeriodPicker } from '../../components/period/PeriodPicker.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { selectInvoiceRows } from '../../redux/invoices/invoiceSelectors.js';
import { selectPayees, selectPayEntryRows } from '../../redux/pay/paySelectors.js';
import { useBusinessToday } from '../shared/dates/useBusinessToday.js';
import { describePayRate } from '../shared/pay/describePayRate.js';
import { PayRow } from '../shared/pay/PayRow.js';
import { useFocusedSelector } from '../shared/records/useFocusedSelector.js';

const hasLines = (statement) => statement?.lines.length > 0;

function PayeeRow({ payee, statement, period }) {
  const navigation = useNavigation();
  const needsPercent = payee.role === 'tech' && payee.isActive && payee.pct === null;
  const subtitle = payee.isActive ? describePayRate(payee) : 'No longer on the team';
  return (
    <PayRow
      title={payee.name}
      subtitle={!needsPercent && subtitle}
      chip={needsPercent && <Chip label={subtitle} tone="accent" />}
      figures={hasLines(statement) ? statement : null}
      onPress={() => navigation.navigate('PayStatement', { payeeId: payee.id, period })}
    />
  );
}

/** The owner's view: everyone's shares of a period, and what the business keeps. */
export function TeamPay() {
  const navigation = useNavigation();
  const today = useBusinessToday();
  const [period, setPeriod] = useState(() => getPeriod('month', today));
  const payees = useSelector(selectPayees);
  const invoiceRows = useFocusedSelector(selectInvoiceRows);
  const payEntryRows = useFocusedSelector(selectPayEntryRows);
  const { total, business, statementsByPayeeId } = useMemo(
    () => summarizeTeamPay({ invoiceRows, payEntryRows, period }),
    [invoiceRows, payEntryRows, period],
  );

  return (
    <Screen
      title="Pay"
      subtitle="Shares of invoiced jobs, before tax"
      onBack={navigation.goBack}
      scroll={false}
      padded={false}
    >
      <CardList
        data={payees.filter(
          ({ id, isActive }) => isActive || hasLines(statementsByPayeeId.get(id)),
        )}
        renderRow={(payee) => (
          <PayeeRow payee={payee} statement={statementsByPayeeId.get(payee.id)} period={period} />
        )}
        header={
          <>
            <PeriodPicker period={period} today={today} onChange={setPeriod} />
            <Card role="group" aria-label="Totals">
              <PayRow title="All jobs" figures={total} />
              <PayRow title="The business keeps" figures={business} />
            </Card>
            <SectionHeader title="Shares" />
          </>
        }
      />
    </Screen>
  );
}
