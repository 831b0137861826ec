import {
  formatPeriod,
  formatShortDate,
  formatShortMonth,
} from '@dentwright/domain/dates/formatPeriod.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { buildRevenueTimeline } from '@dentwright/domain/reports/revenueTimeline.js';
import Table from 'lucide-react-native/icons/table';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ColumnChart } from '../../components/charts/ColumnChart.js';
import { LegendLabel } from '../../components/charts/LegendLabel.js';
import { Figures } from '../../components/Figures.js';
import { ListRow } from '../../components/ListRow.js';
import { Money } from '../../components/Money.js';
import { Row } from '../../components/Row.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { ChartCard } from './ChartCard.js';
import { REVENUE_SERIES } from './revenueSeries.js';

const AXIS_FORMATTERS_BY_UNIT = {
  week: formatShortDate,
  month: formatShortMonth,
  year: (date) => date.slice(0, 4),
};

const hasAmounts = (bucket) => REVENUE_SERIES.some(({ fieldName }) => bucket[fieldName] !== 0);

function BucketRow({ bucket }) {
  const figures = REVENUE_SERIES.map(({ label, fieldName }) => ({
    label,
    cents: bucket[fieldName],
  }));
  return (
    <ListRow title={formatPeriod(bucket)}>
      <Figures figures={figures} variant="label" />
    </ListRow>
  );
}

export function TimelineCard({ invoiceRows, period }) {
  const [showsFigures, setShowsFigures] = useState(false);
  const timeline = useMemo(() => buildRevenueTimeline(invoiceRows, period), [invoiceRows, period]);
  const { unit, buckets, writtenOffCents } = timeline;
  const title = `By ${unit}`;
  const groups = buckets.map((bucket) => ({
    ...bucket,
    label: AXIS_FORMATTERS_BY_UNIT[unit](bucket.startDate),
  }));

  return (
    <ChartCard title={title}>
      <Row wrap gap="xl">
        {REVENUE_SERIES.map(({ label, fieldName, color }) => (
          <View key={fieldName} accessible>
            <LegendLabel label={label} color={color} />
            <Money cents={timeline[fieldName]} variant="title" />
          </View>
        ))}
      </Row>
      {writtenOffCents !== 0 && (
        <Text
          variant="secondary"
          color="textMuted"
        >{`${formatCents(writtenOffCents)} written off`}</Text>
      )}
      {buckets.some(hasAmounts) ? (
        <>
          <ColumnChart
            label={`Chart of invoiced and collected by ${unit}`}
            series={REVENUE_SERIES}
            groups={groups}
          />
          <Button
            label="Show the figures"
            icon={Table}
            variant="plain"
            compact
            onPress={() => setShowsFigures(true)}
          />
        </>
      ) : (
        <Text color="textMuted">Nothing was invoiced or collected in this period.</Text>
      )}
      <Sheet
        visible={showsFigures}
        title={title}
        subtitle={formatPeriod(period)}
        onClose={() => setShowsFigures(false)}
      >
        <Card>
          {buckets.map((bucket) => <BucketRow key={bucket.startDate} bucket={bucket} />).reverse()}
        </Card>
      </Sheet>
    </ChartCard>
  );
}
