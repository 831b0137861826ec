import { describeAuthorization } from '@dentwright/domain/approvals/describeApproval.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { getTotalWithTaxCents } from '@dentwright/domain/pricing/totalWithTax.js';
import { usePreventRemove } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Bar } from '../../components/Bar.js';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { spacing } from '../../components/theme/tokens.js';
import { useAnnouncement } from '../../components/useAnnouncement.js';
import { describeRequestError } from '../shared/errors/describeRequestError.js';
import { SignaturePad } from './SignaturePad.js';
import { buildSignature } from './signaturePath.js';

export function SignStep({ version, businessName, signer, onSign, onBack, ...screenProps }) {
  const [strokes, setStrokes] = useState([]);
  const [failure, setFailure] = useState(null);
  const amountCents = getTotalWithTaxCents(version.priced);
  // A failure describes the strokes that caused it, so the next stroke or Clear hides it.
  const errorMessage = failure?.strokes === strokes ? failure.message : null;
  useAnnouncement(errorMessage);
  // A stroke that starts at the screen's edge can trigger Android's back gesture.
  usePreventRemove(true, onBack);

  async function submitSignature() {
    const signature = buildSignature(strokes);
    if (!signature) {
      setFailure({ strokes, message: 'Sign in the box first' });
      return;
    }
    try {
      await onSign(signature);
    } catch (error) {
      const message = error.fields?.['signature.path'] ?? describeRequestError(error).message;
      setFailure({ strokes, message });
    }
  }

  return (
    <Screen
      scroll={false}
      onBack={onBack}
      footer={
        <Button
          label={`Approve ${formatCents(amountCents)}`}
          icon={Check}
          onPress={submitSignature}
        />
      }
      {...screenProps}
    >
      <Bar style={styles.content}>
        <ScrollView alwaysBounceVertical={false} style={styles.authorization}>
          <Text variant="title">{describeAuthorization({ businessName, amountCents })}</Text>
        </ScrollView>
        <SignaturePad strokes={strokes} setStrokes={setStrokes} signerName={signer.approverName} />
        <Row>
          <Text
            role={errorMessage ? 'alert' : undefined}
            variant="label"
            color={errorMessage ? 'danger' : 'textMuted'}
            style={styles.instruction}
          >
            {errorMessage ?? 'Sign with your finger'}
          </Text>
          <Button
            label="Clear"
            icon={Eraser}
            variant="plain"
            compact
            disabled={strokes.length === 0}
            onPress={() => setStrokes([])}
          />
        </Row>
      </Bar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md },
  authorization: { flexGrow: 0 },
  instruction: { flex: 1 },
});
