import { newListFormSchema } from '@dentwright/domain/priceLists/priceFormSchemas.js';
import { LIST_TYPE_LABELS } from '@dentwright/domain/priceLists/priceLists.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { FormChoiceField } from '../../../components/form/FormChoiceField.js';
import { FormTextField } from '../../../components/form/FormTextField.js';
import { createPriceList } from '../../../redux/prices/priceThunks.js';
import { toOptions } from '../../shared/forms/toOptions.js';
import { FormDialog } from '../FormDialog.js';

const LIST_TYPE_OPTIONS = toOptions(LIST_TYPE_LABELS);

function renderListFields(form) {
  return (
    <>
      <FormTextField form={form} name="name" label="Name" autoCapitalize="words" />
      <FormChoiceField form={form} name="listType" label="Kind" options={LIST_TYPE_OPTIONS} />
    </>
  );
}

export function NewPriceListDialog(dialogProps) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  async function openNewList({ name, listType }) {
    const { id } = await dispatch(createPriceList({ name, prices: STARTER_PRICES[listType] }));
    navigation.navigate('PriceList', { priceListId: id });
  }

  return (
    <FormDialog
      title="New price list"
      confirmLabel="Create list"
      schema={newListFormSchema}
      defaultValues={{ name: '', listType: null }}
      renderFields={renderListFields}
      onSubmit={openNewList}
      {...dialogProps}
    />
  );
}
