import { formatPhoneNumber } from '@dentwright/domain/text/formatPhoneNumber.js';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Receipt from 'lucide-react-native/icons/receipt';
import User from 'lucide-react-native/icons/user';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { selectPriceList } from '../../redux/prices/priceSelectors.js';
import { useServices } from '../../services/ServicesContext.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';
import { describeBilling } from './describeBilling.js';

export function CustomerDetails({ customer }) {
  const { links } = useServices();
  const priceList = useSelector((state) => selectPriceList(state, customer.priceListId));
  const { contactName, phone, email, billingAddress } = customer;
  const openUrl = (url) => links.openUrl(encodeURI(url)).catch(showErrorToast);

  return (
    <Card>
      {Boolean(contactName) && !phone && <ListRow icon={User} title={contactName} />}
      {Boolean(phone) && (
        <ListRow
          icon={Phone}
          title={formatPhoneNumber(phone)}
          subtitle={contactName}
          onPress={() => openUrl(`tel:${phone}`)}
        />
      )}
      {Boolean(email) && (
        <ListRow icon={Mail} title={email} onPress={() => openUrl(`mailto:${email}`)} />
      )}
      {Boolean(billingAddress) && (
        <ListRow icon={MapPin} title="Bill to" subtitle={billingAddress} />
      )}
      <ListRow
        icon={Receipt}
        title={describeBilling(customer)}
        subtitle={
          priceList && !priceList.archived ? `Price list: ${priceList.name}` : 'Your usual prices'
        }
      />
    </Card>
  );
}
