import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';

/**
 * Adds, edits and removes the items of the form array `name` through a FormDialog. `editedItem` is
 * undefined while a new item is being added. With `sortField`, items stay in ascending order.
 */
export function useItemEditor({ form, name, sortField }) {
  const { fields, replace } = useFieldArray({ control: form.control, name });
  const [dialog, setDialog] = useState({ visible: false, index: null });
  const editedItem = fields[dialog.index];

  // Replacing the array remounts its inputs, which would hide the text of an invalid one.
  const openDialog = (index) => form.handleSubmit(() => setDialog({ visible: true, index }))();

  function saveItem(values) {
    const items = [...form.getValues(name)];
    items[dialog.index ?? items.length] = { ...items[dialog.index], ...values };
    replace(sortField ? items.sort((left, right) => left[sortField] - right[sortField]) : items);
  }

  function removeItem() {
    replace(form.getValues(name).filter((_, index) => index !== dialog.index));
  }

  return {
    items: fields,
    editedItem,
    otherItems: fields.filter((item) => item !== editedItem),
    startAdding: () => openDialog(null),
    startEditing: openDialog,
    saveItem,
    dialogProps: {
      visible: dialog.visible,
      onRemove: editedItem && removeItem,
      onClose: () => setDialog({ visible: false, index: null }),
    },
  };
}
