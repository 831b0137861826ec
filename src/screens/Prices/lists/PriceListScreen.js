import { LIST_TYPE_LABELS } from '@dentwright/domain/priceLists/priceLists.js';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Screen } from '../../../components/Screen.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Text } from '../../../components/Text.js';
import { selectListWithPrices } from '../../../redux/prices/priceSelectors.js';
import { NotDownloadedScreen } from '../../shared/records/NotDownloadedScreen.js';
import { BasePricesEditor } from '../editors/BasePricesEditor.js';
import { ChargesEditor } from '../editors/ChargesEditor.js';
import { InchRatesEditor } from '../editors/InchRatesEditor.js';
import { MarkupsEditor } from '../editors/MarkupsEditor.js';
import { PriceEditorFooter } from '../editors/PriceEditorFooter.js';
import { usePriceEditor } from '../editors/usePriceEditor.js';
import { PriceListMenu } from './PriceListMenu.js';

const PRICES_FIELD = 'lists.0';
const SECTIONS = [
  { value: 'prices', label: 'Prices' },
  { value: 'inchRates', label: 'Creases' },
  { value: 'markups', label: 'Markups' },
  { value: 'charges', label: 'Charges' },
];

function PriceListEditor({ priceList, initialSection = 'prices' }) {
  const navigation = useNavigation();
  const editor = usePriceEditor([priceList]);
  const [section, setSection] = useState(initialSection);
  const { form } = editor;
  const sections = SECTIONS.filter(
    ({ value }) => value !== 'inchRates' || priceList.listType === 'matrix',
  );

  return (
    <Screen
      title={priceList.name}
      subtitle={editor.isDirty ? 'Not saved yet' : LIST_TYPE_LABELS[priceList.listType]}
      onBack={navigation.goBack}
      actions={<PriceListMenu priceList={priceList} editor={editor} />}
      footer={<PriceEditorFooter editor={editor} />}
    >
      {priceList.archived && (
        <Banner
          icon={Archive}
          title="Archived"
          message="Estimates that use this list keep their prices. New ones cannot pick it."
        />
      )}
      <SegmentedControl
        fill
        label="Section"
        options={sections}
        value={section}
        onChange={(value) => editor.runIfValid(() => setSection(value))}
      />
      {section === 'prices' && (
        <BasePricesEditor editor={editor} name={PRICES_FIELD} priceList={priceList} />
      )}
      {section === 'inchRates' && (
        <InchRatesEditor form={form} name={`${PRICES_FIELD}.inchRates`} />
      )}
      {section === 'markups' && <MarkupsEditor form={form} name={PRICES_FIELD} />}
      {section === 'charges' && <ChargesEditor form={form} name={PRICES_FIELD} />}
      {priceList.builtIn && ['markups', 'charges'].includes(section) && (
        <Text variant="secondary" color="textMuted">
          All four matrices share one aluminum markup and one oversize price.
        </Text>
      )}
    </Screen>
  );
}

export function PriceListScreen({ route }) {
  const { priceListId, section } = route.params;
  const priceList = useSelector((state) => selectListWithPrices(state, priceListId));
  if (!priceList) return <NotDownloadedScreen title="Price list" subject="prices" />;
  return <PriceListEditor key={priceListId} priceList={priceList} initialSection={section} />;
}
