import { WORK_TYPES } from '@dentwright/domain/estimates/workTypes.js';
import { LIST_TYPE_LABELS } from '@dentwright/domain/priceLists/priceLists.js';
import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { selectPriceLists } from '../../../redux/prices/priceSelectors.js';
import { NotDownloadedScreen } from '../../shared/records/NotDownloadedScreen.js';
import { DefaultListRow } from './DefaultListRow.js';
import { NewPriceListDialog } from './NewPriceListDialog.js';

const TITLE = 'Price lists';

function PriceListSection({ title, priceLists }) {
  const navigation = useNavigation();
  if (priceLists.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {priceLists.map(({ id, name, listType, builtIn }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={!builtIn && LIST_TYPE_LABELS[listType]}
            onPress={() => navigation.navigate('PriceList', { priceListId: id })}
          />
        ))}
      </Card>
    </>
  );
}

export function PriceListsScreen({ navigation }) {
  const priceLists = useSelector(selectPriceLists);
  const [isCreating, setIsCreating] = useState(false);
  if (priceLists.length === 0) return <NotDownloadedScreen title={TITLE} subject="prices" />;

  return (
    <Screen
      title={TITLE}
      onBack={navigation.goBack}
      footer={<Button icon={Plus} label="New price list" onPress={() => setIsCreating(true)} />}
    >
      <Card>
        <ListRow
          icon={FileUp}
          title="Import a hail matrix"
          onPress={() => navigation.navigate('ImportPrices')}
        />
        <ListRow
          icon={Wrench}
          title="R&I catalog"
          onPress={() => navigation.navigate('RiCatalog')}
        />
      </Card>
      <SectionHeader title="New estimates start on" />
      <Card>
        {WORK_TYPES.map((workType) => (
          <DefaultListRow key={workType} workType={workType} />
        ))}
      </Card>
      <PriceListSection
        title="Your lists"
        priceLists={priceLists.filter(({ builtIn, archived }) => !builtIn && !archived)}
      />
      <PriceListSection
        title="Price matrix"
        priceLists={priceLists.filter(({ builtIn }) => builtIn)}
      />
      <PriceListSection
        title="Archived"
        priceLists={priceLists.filter(({ archived }) => archived)}
      />
      <NewPriceListDialog visible={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}
