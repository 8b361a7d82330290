import { isLapsed } from '../services/entitlement.service';
import { useNavigator } from './navigator';
import { useQuery } from './useQuery';

export interface WriteLock {
  isLocked: boolean;
  /** Returns `handler`, or a handler that opens the Paywall while locked. */
  guardPress(handler: () => void): () => void;
}

/** Gives a create, edit or delete control its locked state. With `requiresWrite` false it never locks. */
export function useWriteLock(requiresWrite = true): WriteLock {
  const navigator = useNavigator();
  const isLocked = useQuery(isLapsed) && requiresWrite;
  return {
    isLocked,
    guardPress: (handler) => (isLocked ? () => navigator.open('Paywall') : handler),
  };
}
