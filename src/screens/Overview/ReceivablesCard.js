import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { BarChart } from '../../components/charts/BarChart.js';
import { Money } from '../../components/Money.js';
import { Text } from '../../components/Text.js';
import { ChartCard } from './ChartCard.js';

const OWED_SERIES = [{ label: 'Owed', fieldName: 'owedCents', color: 'chartSoft' }];

export function ReceivablesCard({ receivables: { owedCents, creditCents, ageRanges } }) {
  return (
    <ChartCard
      title="Owed to you today"
      subtitle={owedCents > 0 ? 'All open invoices, whatever the period' : 'No invoice is open.'}
    >
      {owedCents > 0 && (
        <>
          <Money cents={owedCents} variant="display" />
          <BarChart series={OWED_SERIES} groups={ageRanges} />
        </>
      )}
      {creditCents > 0 && (
        <Text
          variant="secondary"
          color="textMuted"
        >{`Customers also hold ${formatCents(creditCents)} of credit.`}</Text>
      )}
    </ChartCard>
  );
}
