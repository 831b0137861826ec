import { raiseFormSchema } from '@dentwright/domain/priceLists/priceFormSchemas.js';
import { raisePrices } from '@dentwright/domain/priceLists/raisePrices.js';
import { FormPercentField } from '../../../components/form/FormPercentField.js';
import { FormSwitchField } from '../../../components/form/FormSwitchField.js';
import { showToast } from '../../../components/toast/showToast.js';
import { FormDialog } from '../FormDialog.js';

function renderRaiseFields(form) {
  return (
    <>
      <FormPercentField form={form} name="pct" label="Raise by" />
      <FormSwitchField form={form} name="roundToDollar" label="Round to whole dollars" />
    </>
  );
}

/** Raises `priceList`, which is at `listIndex` in the editor, as an unsaved edit. */
export function RaisePricesDialog({ editor, priceList, listIndex, ...dialogProps }) {
  function raiseList(options) {
    const lists = [...editor.form.getValues('lists')];
    const { oversizeCents } = lists[listIndex];
    const raisedPrices = raisePrices(lists[listIndex], options);
    // The built-in matrices share one oversize price, which raising each in turn would compound.
    lists[listIndex] = priceList.builtIn ? { ...raisedPrices, oversizeCents } : raisedPrices;
    editor.setLists(lists);
    showToast({ message: `Raised by ${options.pct}%. Check the prices, then save.` });
  }

  return (
    <FormDialog
      title="Raise all prices"
      message={`Every repair price in ${priceList.name} goes up. Markups stay the same.`}
      confirmLabel="Raise prices"
      schema={raiseFormSchema}
      defaultValues={{ pct: null, roundToDollar: false }}
      renderFields={renderRaiseFields}
      onSubmit={raiseList}
      {...dialogProps}
    />
  );
}
