import { formatShortDate } from '@dentwright/domain/dates/formatPeriod.js';
import { EXPORT_FORMAT_LABELS } from '@dentwright/domain/reports/exports/planExport.js';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Money } from '../../components/Money.js';
import { SectionHeader } from '../../components/SectionHeader.js';

export function LaterVoids({ plan: { format, voidItems } }) {
  const navigation = useNavigation();
  if (voidItems.length === 0) return null;
  return (
    <>
      <SectionHeader title="Voided after export" />
      <Banner
        message={`Void these in ${EXPORT_FORMAT_LABELS[format]} by hand. The list also comes as a file of its own.`}
      />
      <Card>
        {voidItems.map(({ invoice }) => (
          <ListRow
            key={invoice.id}
            title={invoice.customerName}
            subtitle={`${invoice.number} · voided ${formatShortDate(invoice.voidDate)}`}
            trailing={<Money cents={invoice.totalCents} />}
            onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
          />
        ))}
      </Card>
    </>
  );
}
