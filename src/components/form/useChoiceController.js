import { useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { FieldScrollContext } from '../scrolling/FieldScrollContext.js';

/** Binds a field that takes no keyboard focus: as the first error, it is scrolled into view. */
export function useChoiceController({ form, name, onChange }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const fieldScroll = useContext(FieldScrollContext);
  const frameRef = useRef(null);
  useImperativeHandle(field.ref, () => ({ focus: () => fieldScroll?.revealField(frameRef) }));

  return {
    ref: frameRef,
    value: field.value,
    error: fieldState.error?.message,
    onChange(value) {
      field.onChange(value);
      onChange?.(value);
    },
  };
}
