import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { Button } from '../../components/Button.js';
import { ListRow } from '../../components/ListRow.js';
import { Row } from '../../components/Row.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';

export function FairPayHintRow({ hint, onAccept, onDismiss }) {
  const styles = useStyles();
  const acceptLabel = hint.cents === null ? 'Set a price' : `Add ${formatCents(hint.cents)}`;
  return (
    <ListRow title={hint.title} subtitle={hint.reason}>
      <Row wrap style={styles.actions}>
        <Button
          compact
          variant="secondary"
          label={acceptLabel}
          aria-label={`${acceptLabel}: ${hint.title}`}
          onPress={onAccept}
        />
        <Button
          compact
          variant="plain"
          label="Dismiss"
          aria-label={`Dismiss: ${hint.title}`}
          onPress={onDismiss}
        />
      </Row>
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ actions: { paddingTop: spacing.sm } }));
