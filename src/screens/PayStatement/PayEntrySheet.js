import { formatDate } from '@dentwright/domain/dates/formatDate.js';
import { formatCents, formatDifference } from '@dentwright/domain/money/formatMoney.js';
import { describePosting } from '@dentwright/domain/pay/describePay.js';
import { listPostings } from '@dentwright/domain/pay/payStatement.js';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { AmountRow } from '../../components/AmountRow.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Money } from '../../components/Money.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Sheet } from '../../components/Sheet.js';
import { selectRecord } from '../../redux/records/recordSelectors.js';
import { useOpenRecord } from '../../redux/records/useOpenRecord.js';
import { selectIsOwner } from '../../redux/session/sessionSelectors.js';

function JobsCard({ payEntryId }) {
  const { isLoading, error, retry } = useOpenRecord('payEntry', payEntryId);
  const jobs = useSelector((state) => selectRecord(state, 'payEntry', payEntryId)?.jobs);
  if (isLoading) return <LoadingState label="Loading the vehicles" />;
  if (error)
    return (
      <Banner
        tone="error"
        message="The vehicles could not be read from this phone."
        actionLabel="Retry"
        onAction={retry}
      />
    );
  if (!jobs?.length) return null;
  return (
    <>
      <SectionHeader title="Share when invoiced" />
      <Card>
        {jobs.map(({ estimateNumber, vehicleName, cents }) => (
          <ListRow
            key={estimateNumber}
            title={vehicleName}
            subtitle={`Estimate ${estimateNumber}`}
            trailing={<Money cents={cents} />}
          />
        ))}
      </Card>
    </>
  );
}

function PostingRow({ posting }) {
  const { date, earnedCents, collectedCents } = posting;
  return (
    <ListRow title={describePosting(posting)} subtitle={formatDate(date)}>
      {earnedCents !== 0 && (
        <AmountRow
          variant="secondary"
          amountVariant="label"
          label="Earned"
          amount={formatDifference(earnedCents)}
        />
      )}
      {collectedCents !== 0 && (
        <AmountRow
          variant="secondary"
          amountVariant="label"
          label="Collected"
          amount={formatDifference(collectedCents)}
        />
      )}
    </ListRow>
  );
}

/** The vehicles and history behind one pay entry index `row`. It is closed without one. */
export function PayEntrySheet({ row, onClose }) {
  const navigation = useNavigation();
  const isOwner = useSelector(selectIsOwner);

  function openShares() {
    onClose();
    navigation.navigate('InvoicePay', { invoiceId: row.invoiceId });
  }

  return (
    <Sheet
      visible={Boolean(row)}
      title={row && `Invoice ${row.invoiceNumber}`}
      subtitle={
        row && `${row.isProvisional ? 'Provisional share' : 'Share'} ${formatCents(row.shareCents)}`
      }
      onClose={onClose}
      footer={
        isOwner && <Button label="See or correct shares" variant="secondary" onPress={openShares} />
      }
    >
      {row && (
        <>
          <JobsCard payEntryId={row.id} />
          <SectionHeader title="History" />
          <Card>
            {listPostings(row).map((posting, index) => (
              <PostingRow key={index} posting={posting} />
            ))}
          </Card>
        </>
      )}
    </Sheet>
  );
}
