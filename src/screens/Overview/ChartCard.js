import { Card } from '../../components/Card.js';
import { Column } from '../../components/Column.js';
import { Text } from '../../components/Text.js';

export function ChartCard({ title, subtitle, children }) {
  return (
    <Card padded role="group" aria-label={title}>
      <Column gap="xxs">
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}
