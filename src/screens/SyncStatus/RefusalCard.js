import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Money } from '../../components/Money.js';
import { Row } from '../../components/Row.js';
import { SplitRow } from '../../components/SplitRow.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/toast/showToast.js';
import { saveRefusalAsDrafts } from '../../redux/sync/refusalThunks.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';
import { describeRecord, describeRefusedChange } from './describeRecord.js';

export function RefusalCard({ refusal, onDiscard }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { title, subtitle } = describeRecord(refusal.subject);
  const draftCount = refusal.estimates.length;

  async function handleSaveAsDraft() {
    try {
      const drafts = await dispatch(saveRefusalAsDrafts(refusal.id));
      showToast({
        message: `Saved as ${drafts.map(({ number }) => number).join(', ')}`,
        actionLabel: 'Open',
        onAction: () => navigation.navigate('Diagram', { estimateId: drafts[0].id }),
      });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Card padded>
      <SplitRow
        align="flex-start"
        trailing={
          draftCount === 1 && <Money cents={refusal.estimates[0].total} variant="bodyStrong" />
        }
      >
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </SplitRow>
      <Banner
        tone="warning"
        title={`${describeRefusedChange(refusal)} did not go through`}
        message={refusal.message}
      />
      <Row justify="flex-end" wrap>
        <Button label="Discard" variant="dangerPlain" compact onPress={() => onDiscard(refusal)} />
        {draftCount > 0 && (
          <Button
            label={draftCount === 1 ? 'Save as new draft' : `Save as ${draftCount} new drafts`}
            variant="secondary"
            compact
            onPress={handleSaveAsDraft}
          />
        )}
      </Row>
    </Card>
  );
}
