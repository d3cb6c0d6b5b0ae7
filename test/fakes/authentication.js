/** Set `result` to the outcome of later prompts, or to a promise of it to keep a prompt open. */
export function createFakeAuthentication() {
  const authentication = {
    hasDeviceSecurity: true,
    result: 'success',
    promptMessages: [],

    canAuthenticate: async () => authentication.hasDeviceSecurity,

    async authenticate(promptMessage) {
      authentication.promptMessages.push(promptMessage);
      return authentication.hasDeviceSecurity ? authentication.result : 'unavailable';
    },
  };
  return authentication;
}
