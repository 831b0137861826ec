import { WORK_TYPE_LABELS } from '@dentwright/domain/estimates/workTypes.js';
import { buildRevenueBreakdown } from '@dentwright/domain/reports/revenueBreakdown.js';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { BarChart } from '../../components/charts/BarChart.js';
import { LegendLabel } from '../../components/charts/LegendLabel.js';
import { Row } from '../../components/Row.js';
import { selectPayeeLookup } from '../../redux/pay/paySelectors.js';
import { ChartCard } from './ChartCard.js';
import { REVENUE_SERIES } from './revenueSeries.js';

const COLLAPSED_GROUP_COUNT = 6;

function BreakdownCard({ title, subtitle, totals, getLabel }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (totals.length === 0) return null;
  const shownTotals = isExpanded ? totals : totals.slice(0, COLLAPSED_GROUP_COUNT);

  return (
    <ChartCard title={title} subtitle={subtitle}>
      <Row wrap gap="lg" aria-hidden>
        {REVENUE_SERIES.map(({ label, color }) => (
          <LegendLabel key={label} label={label} color={color} />
        ))}
      </Row>
      <BarChart
        series={REVENUE_SERIES}
        groups={shownTotals.map((total) => ({ ...total, label: getLabel(total.key) }))}
      />
      {totals.length > COLLAPSED_GROUP_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${totals.length}`}
          variant="plain"
          compact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ChartCard>
  );
}

export function BreakdownCards({ invoiceRows, period }) {
  const getPayee = useSelector(selectPayeeLookup);
  const { byWorkType, byTechnician } = useMemo(
    () => buildRevenueBreakdown(invoiceRows, period),
    [invoiceRows, period],
  );
  return (
    <>
      <BreakdownCard
        title="By work type"
        totals={byWorkType}
        getLabel={(workType) => WORK_TYPE_LABELS[workType]}
      />
      <BreakdownCard
        title="By technician"
        subtitle="Whose estimate it was. For split jobs, see Pay."
        totals={byTechnician}
        getLabel={(userId) => getPayee(userId).name}
      />
    </>
  );
}
