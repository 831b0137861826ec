import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import { MenuSheet } from '../../../components/MenuSheet.js';

export function ApproverSheet({ estimate, onSelect, ...sheetProps }) {
  const { customerName, insurerName } = estimate;
  const items = [
    {
      label: 'The customer',
      description: customerName,
      icon: User,
      onPress: () => onSelect({ party: 'customer' }),
    },
    {
      label: 'The insurer',
      description: insurerName,
      icon: ShieldCheck,
      onPress: () => onSelect({ party: 'insurer', approverName: insurerName }),
    },
  ];
  return <MenuSheet title="Who approved it?" items={items} {...sheetProps} />;
}
