export function createLockStores({ authentication, settings }) {
  async function requireAuthentication(promptMessage) {
    if (!settings.getValue().lockEnabled) return true;
    const result = await authentication.authenticate(promptMessage);
    return result === 'success' || result === 'unavailable';
  }

  return { lock: { requireAuthentication } };
}
