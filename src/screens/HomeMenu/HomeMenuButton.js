import { useNavigation } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import { useContext, useState } from 'react';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton.js';
import { MenuSheet } from '../../components/MenuSheet.js';
import { selectBusinessName, selectUser } from '../../redux/session/sessionSelectors.js';
import { MenuEntriesContext } from './MenuEntriesContext.js';

export function HomeMenuButton() {
  const navigation = useNavigation();
  const entries = useContext(MenuEntriesContext);
  const user = useSelector(selectUser);
  const businessName = useSelector(selectBusinessName);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon={Menu} label="Menu" variant="onBar" onPress={() => setIsOpen(true)} />
      <MenuSheet
        visible={isOpen}
        title={businessName}
        subtitle={user.name}
        items={entries.map(({ label, icon, routeName }) => ({
          label,
          icon,
          onPress: () => navigation.navigate(routeName),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
