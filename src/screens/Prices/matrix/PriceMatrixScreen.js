import { WORK_TYPE_LABELS, WORK_TYPES } from '@dentwright/domain/estimates/workTypes.js';
import { findAluminumIndex } from '@dentwright/domain/priceLists/matrixSettings.js';
import { MAX_MARKUP_PCT } from '@dentwright/domain/priceLists/pricesSchema.js';
import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Tags from 'lucide-react-native/icons/tags';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Card } from '../../../components/Card.js';
import { FormMoneyField } from '../../../components/form/FormMoneyField.js';
import { FormPercentField } from '../../../components/form/FormPercentField.js';
import { ListRow } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import {
  selectBuiltInMatrices,
  selectDefaultPricing,
  selectPriceList,
} from '../../../redux/prices/priceSelectors.js';
import { toOptions } from '../../shared/forms/toOptions.js';
import { NotDownloadedScreen } from '../../shared/records/NotDownloadedScreen.js';
import { MatrixGrid } from '../editors/MatrixGrid.js';
import { PriceEditorFooter } from '../editors/PriceEditorFooter.js';
import { RaisePricesDialog } from '../editors/RaisePricesDialog.js';
import { usePriceEditor } from '../editors/usePriceEditor.js';

const TITLE = 'Price matrix';
const WORK_TYPE_OPTIONS = toOptions(WORK_TYPE_LABELS);

function OtherDefaultBanner({ matrix }) {
  const workType = matrix.matrixWorkType;
  const defaultList = useSelector((state) =>
    selectPriceList(state, selectDefaultPricing(state, { workType }).priceListId),
  );
  if (defaultList.id === matrix.id) return null;
  return (
    <Banner
      message={`New ${workType} estimates start on ${defaultList.name}, not on this matrix.`}
    />
  );
}

function PriceMatrixEditor({ matrices }) {
  const navigation = useNavigation();
  const editor = usePriceEditor(matrices);
  const [workType, setWorkType] = useState('retail');
  const [isRaising, setIsRaising] = useState(false);
  const { form } = editor;
  const listIndex = WORK_TYPES.indexOf(workType);
  const matrix = matrices[listIndex];
  const aluminumIndex = findAluminumIndex(form.getValues('lists.0'));

  return (
    <Screen
      title={TITLE}
      subtitle={editor.isDirty ? 'Not saved yet' : 'Dollars per panel'}
      onBack={navigation.goBack}
      footer={<PriceEditorFooter editor={editor} />}
    >
      <SegmentedControl
        fill
        label="Work type"
        options={WORK_TYPE_OPTIONS}
        value={workType}
        onChange={(value) => editor.runIfValid(() => setWorkType(value))}
      />
      <OtherDefaultBanner matrix={matrix} />
      <MatrixGrid form={form} name={`lists.${listIndex}.cells`} workType={workType} />
      <Card>
        <ListRow
          icon={TrendingUp}
          title="Raise all prices"
          onPress={() => editor.runIfValid(() => setIsRaising(true))}
        />
        <ListRow
          icon={SlidersHorizontal}
          title="Creases, markups and charges"
          onPress={() =>
            navigation.navigate('PriceList', { priceListId: matrix.id, section: 'inchRates' })
          }
        />
        <ListRow
          icon={Tags}
          title="Per car, by the inch or by panel"
          subtitle="Other kinds of price list"
          onPress={() => navigation.navigate('PriceLists')}
        />
      </Card>

      {/* These are edited on the first matrix, and the server copies them to the others. */}
      <SectionHeader title="All four work types" />
      <Card padded>
        <FormPercentField
          form={form}
          name={`lists.0.markups.${aluminumIndex}.pct`}
          label="Aluminum markup"
          max={MAX_MARKUP_PCT}
        />
        <FormMoneyField form={form} name="lists.0.oversizeCents" label="Oversize dent price" />
      </Card>
      <RaisePricesDialog
        visible={isRaising}
        editor={editor}
        priceList={matrix}
        listIndex={listIndex}
        onClose={() => setIsRaising(false)}
      />
    </Screen>
  );
}

export function PriceMatrixScreen() {
  const matrices = useSelector(selectBuiltInMatrices);
  return matrices ? (
    <PriceMatrixEditor matrices={matrices} />
  ) : (
    <NotDownloadedScreen title={TITLE} subject="prices" />
  );
}
