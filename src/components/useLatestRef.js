import { useLayoutEffect, useRef } from 'react';

/** Lets a stable callback read the value of the most recent render. */
export function useLatestRef(value) {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
