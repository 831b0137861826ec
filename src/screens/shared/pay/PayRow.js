import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { CardRow } from '../../../components/CardRow.js';
import { Column } from '../../../components/Column.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useTheme } from '../../../components/theme/useTheme.js';
import { PayFigures } from './PayFigures.js';

/** A Card's row with a title, and `figures` across its whole width. */
export function PayRow({ title, subtitle, chip, figures, onPress }) {
  const { colors, sizes } = useTheme();
  return (
    <CardRow onPress={onPress}>
      <Column gap="sm">
        <Row>
          <Column grow gap="xxs">
            <Text variant="bodyStrong">{title}</Text>
            {Boolean(subtitle) && (
              <Text variant="secondary" color="textMuted">
                {subtitle}
              </Text>
            )}
            {chip}
          </Column>
          {onPress && <ChevronRight color={colors.outline} size={sizes.icon} />}
        </Row>
        {figures && <PayFigures figures={figures} variant="label" />}
      </Column>
    </CardRow>
  );
}
