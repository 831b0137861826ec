import { useEffect } from 'react';
import { useServerRequest } from './useServerRequest.js';

/** Calls `load` on mount. `data` is undefined until the first success and is kept on a reload. */
export function useServerQuery(load) {
  const request = useServerRequest(load);
  const { run } = request;

  useEffect(() => {
    run();
  }, [run]);

  return request;
}
