import { useDiscardGuard } from './useDiscardGuard.js';

/** For screens that stay open after a save. Others use `useDiscardGuard` directly. */
export function DiscardChangesGuard({ when }) {
  return useDiscardGuard(when).dialog;
}
