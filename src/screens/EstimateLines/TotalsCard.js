import { buildTotals } from '@dentwright/domain/documents/estimate/priceBreakdown.js';
import { Card } from '../../components/Card.js';
import { Totals } from '../../components/Totals.js';

export function TotalsCard({ version }) {
  return (
    <Card padded>
      <Totals {...buildTotals(version)} />
    </Card>
  );
}
