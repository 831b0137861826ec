import { useCallback, useRef, useState } from 'react';
import { applyFieldErrors } from '../../../components/form/applyFieldErrors.js';
import { useLatestRef } from '../../../components/useLatestRef.js';

const IDLE_STATE = { isBusy: false, error: null, data: undefined };

/**
 * Tracks a call that needs the server. `run(...args)` resolves to whether `send(...args)` succeeded
 * and never rejects. With `form`, errors that name its fields are shown there instead of in `error`.
 * When calls overlap, the state follows the latest.
 */
export function useServerRequest(send, { form } = {}) {
  const [state, setState] = useState(IDLE_STATE);
  const sendRef = useLatestRef(send);
  const latestCallRef = useRef({ args: [] });

  const run = useCallback(
    async (...args) => {
      const call = { args };
      latestCallRef.current = call;
      const updateState = (changes) => {
        if (latestCallRef.current === call) setState((current) => ({ ...current, ...changes }));
      };

      updateState({ isBusy: true, error: null });
      try {
        updateState({ data: await sendRef.current(...args), isBusy: false });
        return true;
      } catch (error) {
        const isShownAtField = Boolean(form) && applyFieldErrors(form, error.fields);
        updateState({ error: isShownAtField ? null : error, isBusy: false });
        return false;
      }
    },
    [form, sendRef],
  );

  const retry = useCallback(() => run(...latestCallRef.current.args), [run]);
  const reset = useCallback(() => setState(IDLE_STATE), []);

  return { ...state, run, retry, reset };
}
