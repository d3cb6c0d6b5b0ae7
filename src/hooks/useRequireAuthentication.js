import { useStores } from './useStores';

/**
 * Returns `requireAuthentication(promptMessage)`, which resolves to whether a protected action may
 * proceed. It resolves to true without a prompt while the lock is off.
 */
export function useRequireAuthentication() {
  return useStores().lock.requireAuthentication;
}
