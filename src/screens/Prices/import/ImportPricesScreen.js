import { listNameFormSchema } from '@dentwright/domain/priceLists/priceFormSchemas.js';
import { buildHailTables } from '@dentwright/domain/priceLists/sheets/hailTables.js';
import {
  getListNameFromFileName,
  MAX_PRICE_FILE_BYTES,
  PRICE_FILE_TOO_LARGE_MESSAGE,
} from '@dentwright/domain/priceLists/sheets/priceFiles.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { FormTextField } from '../../../components/form/FormTextField.js';
import { ListRow } from '../../../components/ListRow.js';
import { LoadingState } from '../../../components/LoadingState.js';
import { Screen } from '../../../components/Screen.js';
import { showToast } from '../../../components/toast/showToast.js';
import { selectListWithPrices } from '../../../redux/prices/priceSelectors.js';
import { createPriceList, readPriceFile, savePrices } from '../../../redux/prices/priceThunks.js';
import { useServices } from '../../../services/ServicesContext.js';
import { showErrorToast } from '../../shared/errors/showErrorToast.js';
import { SubmitFooter } from '../../shared/forms/SubmitFooter.js';
import { useServerForm } from '../../shared/forms/useServerForm.js';
import { RequestError } from '../../shared/requests/RequestError.js';
import { useServerRequest } from '../../shared/requests/useServerRequest.js';
import { ImportPreview } from './ImportPreview.js';

/** Makes a new list or, with the route's `priceListId`, a new version of that one. */
export function ImportPricesScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { documentPicker } = useServices();
  const targetList = useSelector((state) => selectListWithPrices(state, route.params?.priceListId));
  const fileRequest = useServerRequest(readFile);
  const preview = fileRequest.data;
  const { form, request, submit } = useServerForm({
    schema: listNameFormSchema,
    defaultValues: { name: targetList?.name ?? '' },
    send: targetList ? replaceTargetPrices : saveNewList,
  });

  async function readFile(file) {
    const { cells, warnings } = await dispatch(readPriceFile(file.part));
    if (!targetList && !form.getFieldState('name').isTouched) {
      form.setValue('name', getListNameFromFileName(file.name));
    }
    return { fileName: file.name, cells, warnings, hailTables: buildHailTables(cells) };
  }

  async function chooseFile() {
    const file = await documentPicker.pickSpreadsheet().catch(showErrorToast);
    if (!file) return;
    if (file.sizeBytes > MAX_PRICE_FILE_BYTES) {
      showToast({ tone: 'error', message: PRICE_FILE_TOO_LARGE_MESSAGE });
      return;
    }
    fileRequest.reset();
    await fileRequest.run(file);
  }

  async function saveNewList({ name }) {
    const prices = { ...STARTER_PRICES.hailByPanel, hailTables: preview.hailTables };
    const { id } = await dispatch(createPriceList({ name, prices }));
    if (navigation.isFocused())
      navigation.replace('PriceList', { priceListId: id, section: 'markups' });
    showToast({ message: 'List saved. Check its markups and charges against the sheet.' });
  }

  async function replaceTargetPrices() {
    const { id: priceListId, currentVersionId: baseVersionId } = targetList;
    const prices = { ...targetList.prices, hailTables: preview.hailTables };
    await dispatch(savePrices([{ priceListId, baseVersionId, prices }]));
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message: 'Prices replaced' });
  }

  const screenProps = {
    title: 'Import a hail matrix',
    subtitle: targetList && `Replaces the prices in ${targetList.name}`,
    onBack: navigation.goBack,
  };

  if (!preview) {
    return (
      <Screen {...screenProps} footer={<Button label="Choose a file" onPress={chooseFile} />}>
        <RequestError request={fileRequest} />
        {fileRequest.isBusy ? (
          <LoadingState label="Reading the file" />
        ) : (
          <EmptyState
            icon={FileSpreadsheet}
            title="Use the sheet you already have"
            message="A CSV or Excel file up to 1 MB, with panels down the side and dent sizes across the top. You see every price before anything is saved."
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      footer={
        <SubmitFooter
          label={targetList ? 'Replace prices' : 'Save price list'}
          request={request}
          onSubmit={submit}
        />
      }
    >
      <Card>
        <ListRow
          icon={FileSpreadsheet}
          title={preview.fileName}
          subtitle="Choose another file"
          onPress={chooseFile}
        />
      </Card>
      {!targetList && (
        <FormTextField form={form} name="name" label="List name" autoCapitalize="words" />
      )}
      <ImportPreview {...preview} />
    </Screen>
  );
}
