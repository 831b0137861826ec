import { SelectField } from '../../components/SelectField.js';
import { usePriceListOptions } from './usePriceListOptions.js';

/**
 * `value` is a list's id, and `onChange` receives the list. With `workType`, only lists that can
 * price it are offered. `noneLabel` adds an option for no list, which gives null.
 */
export function PriceListField({
  label = 'Price list',
  workType,
  value,
  onChange,
  noneLabel,
  ...fieldProps
}) {
  const options = usePriceListOptions({ workType, selectedId: value });
  return (
    <SelectField
      label={label}
      options={noneLabel ? [{ value: null, label: noneLabel }, ...options] : options}
      value={value ?? null}
      onChange={(id) => onChange(options.find((option) => option.value === id)?.priceList ?? null)}
      {...fieldProps}
    />
  );
}
