import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { HOST_PAYEE_NAME } from '@dentwright/domain/pay/describePay.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Money } from '../../components/Money.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { selectPayeeLookup } from '../../redux/pay/paySelectors.js';
import { describePayRate } from '../shared/pay/describePayRate.js';
import { PayRateSheet } from '../shared/pay/PayRateSheet.js';

/** `division` is from `useJobDivision`. */
export function SplitPreview({ division }) {
  const getPayee = useSelector(selectPayeeLookup);
  const [editedPayeeId, setEditedPayeeId] = useState(null);
  const { cents, hostCutPct, hostCents, shares, businessCents } = division;

  function renderShare({ userId, partCents, cents: shareCents }) {
    const payee = getPayee(userId);
    return (
      <ListRow
        key={userId}
        title={payee.name}
        subtitle={
          payee.pct === null ? describePayRate(payee) : `${payee.pct}% of ${formatCents(partCents)}`
        }
        trailing={
          payee.pct === null ? (
            <Text variant="label" color="action">
              Set percent
            </Text>
          ) : (
            <Money cents={shareCents} />
          )
        }
        chevron={false}
        onPress={payee.pct === null ? () => setEditedPayeeId(userId) : undefined}
      />
    );
  }

  return (
    <>
      <SectionHeader title={`Shares of ${formatCents(cents)} before tax`} />
      <Card role="group" aria-label="Shares">
        {hostCutPct > 0 && (
          <ListRow
            title={HOST_PAYEE_NAME}
            subtitle={`${hostCutPct}% off the top`}
            trailing={<Money cents={hostCents} />}
          />
        )}
        {shares.map(renderShare)}
        <ListRow title="The business keeps" trailing={<Money cents={businessCents} />} />
      </Card>
      <PayRateSheet payeeId={editedPayeeId} onClose={() => setEditedPayeeId(null)} />
    </>
  );
}
