import { useEffect, useRef } from 'react';

/** Keeps the last visible content, so that a modal does not go blank while it animates out. */
export function useRetainedContent(visible, content) {
  const retainedRef = useRef(content);
  useEffect(() => {
    if (visible) retainedRef.current = content;
  });
  return visible ? content : retainedRef.current;
}
