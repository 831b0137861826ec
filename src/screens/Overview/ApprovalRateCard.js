import { getApprovalRate } from '@dentwright/domain/reports/approvalRate.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { LegendLabel } from '../../components/charts/LegendLabel.js';
import { RingChart } from '../../components/charts/RingChart.js';
import { Column } from '../../components/Column.js';
import { Row } from '../../components/Row.js';
import { selectEstimateRows } from '../../redux/estimates/estimateSelectors.js';
import { selectSettings } from '../../redux/settings/settingsSelectors.js';
import { useFocusedSelector } from '../shared/records/useFocusedSelector.js';
import { ChartCard } from './ChartCard.js';

const TITLE = 'Approval rate';

export function ApprovalRateCard({ period }) {
  const estimateRows = useFocusedSelector(selectEstimateRows);
  const timeZone = useSelector((state) => selectSettings(state)?.timeZone);
  const { totalCount, approvedCount, waitingCount, declinedCount, ratePct } = useMemo(
    () => getApprovalRate(estimateRows, period, timeZone),
    [estimateRows, period, timeZone],
  );
  if (totalCount === 0)
    return <ChartCard title={TITLE} subtitle="No estimates were written in this period." />;

  const segments = [
    { outcome: 'approved', count: approvedCount, color: 'chartStrong' },
    { outcome: 'waiting', count: waitingCount, color: 'chartSoft' },
    { outcome: 'declined', count: declinedCount, color: 'outline' },
  ];
  return (
    <ChartCard
      title={TITLE}
      subtitle={`Of ${formatCount(totalCount, 'estimate')} written in this period`}
    >
      <Row wrap gap="xl">
        <RingChart label={`${ratePct}% approved`} centerText={`${ratePct}%`} segments={segments} />
        <Column gap="sm">
          {segments.map(({ outcome, count, color }) => (
            <LegendLabel key={outcome} label={formatCount(count, outcome, outcome)} color={color} />
          ))}
        </Column>
      </Row>
    </ChartCard>
  );
}
