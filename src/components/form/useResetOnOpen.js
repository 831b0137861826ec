import { useEffect, useEffectEvent } from 'react';

/** Fills a modal's `form` as it opens. Later changes of `values` never replace what was typed. */
export function useResetOnOpen(form, visible, values) {
  const resetForm = useEffectEvent(() => form.reset(values));

  useEffect(() => {
    if (visible) resetForm();
  }, [visible]);
}
