import { listNameFormSchema } from '@dentwright/domain/priceLists/priceFormSchemas.js';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { FormTextField } from '../../../components/form/FormTextField.js';
import { IconButton } from '../../../components/IconButton.js';
import { MenuSheet } from '../../../components/MenuSheet.js';
import {
  duplicatePriceList,
  exportPriceList,
  updatePriceList,
} from '../../../redux/prices/priceThunks.js';
import { runWithRetryToast } from '../../shared/errors/runWithRetryToast.js';
import { RaisePricesDialog } from '../editors/RaisePricesDialog.js';
import { FormDialog } from '../FormDialog.js';

function renderNameField(form) {
  return <FormTextField form={form} name="name" label="Name" autoCapitalize="words" />;
}

export function PriceListMenu({ priceList, editor }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [openModal, setOpenModal] = useState(null);
  const { id: priceListId, name, builtIn, archived } = priceList;
  const isHailSheet = priceList.listType === 'hailByPanel';
  const closeModal = () => setOpenModal(null);
  const dispatchWithRetry = (thunk) => runWithRetryToast(() => dispatch(thunk));
  const needsSavedPrices = editor.isDirty && {
    disabled: true,
    description: 'Save your changes first',
  };

  async function openCopy(values) {
    const copy = await dispatch(duplicatePriceList(priceListId, values.name));
    navigation.setParams({ priceListId: copy.id });
  }

  const items = [
    {
      label: 'Raise all prices',
      icon: TrendingUp,
      onPress: () => editor.runIfValid(() => setOpenModal('raise')),
    },
    {
      label: 'Duplicate',
      icon: Copy,
      ...needsSavedPrices,
      onPress: () => setOpenModal('duplicate'),
    },
    !builtIn && { label: 'Rename', icon: Pencil, onPress: () => setOpenModal('rename') },
    isHailSheet && {
      label: 'Replace from a file',
      icon: FileUp,
      ...needsSavedPrices,
      onPress: () => navigation.navigate('ImportPrices', { priceListId }),
    },
    isHailSheet && {
      label: 'Export as CSV',
      icon: Share,
      ...needsSavedPrices,
      onPress: () => dispatchWithRetry(exportPriceList(priceList, 'csv')),
    },
    isHailSheet && {
      label: 'Export for Excel',
      icon: Share,
      ...needsSavedPrices,
      onPress: () => dispatchWithRetry(exportPriceList(priceList, 'xlsx')),
    },
    !builtIn && {
      label: archived ? 'Restore' : 'Archive',
      icon: archived ? ArchiveRestore : Archive,
      onPress: () => dispatchWithRetry(updatePriceList(priceListId, { archived: !archived })),
    },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="List actions"
        variant="onBar"
        onPress={() => setOpenModal('menu')}
      />
      <MenuSheet visible={openModal === 'menu'} title={name} items={items} onClose={closeModal} />
      <RaisePricesDialog
        visible={openModal === 'raise'}
        editor={editor}
        priceList={priceList}
        listIndex={0}
        onClose={closeModal}
      />
      <FormDialog
        visible={openModal === 'duplicate'}
        title="Duplicate this list"
        confirmLabel="Duplicate"
        schema={listNameFormSchema}
        defaultValues={{ name: `${name} copy` }}
        renderFields={renderNameField}
        onSubmit={openCopy}
        onClose={closeModal}
      />
      <FormDialog
        visible={openModal === 'rename'}
        title="Rename this list"
        confirmLabel="Rename"
        schema={listNameFormSchema}
        defaultValues={{ name }}
        renderFields={renderNameField}
        onSubmit={(values) => dispatch(updatePriceList(priceListId, values))}
        onClose={closeModal}
      />
    </>
  );
}
