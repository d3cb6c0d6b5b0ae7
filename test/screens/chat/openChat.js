import { createFakeServices } from '../../fakes';
import { enterText, press, renderApp } from '../../renderApp';

/** Renders the app on the Chat tab, with consent given unless `settings` says not. */
export async function openChat({ services = createFakeServices(), settings, data } = {}) {
  const app = await renderApp({ services, settings: { hasChatConsent: true, ...settings }, data });
  await press('Chat', 'tab');
  return { ...app, chat: services.chat };
}

export async function sendMessage(text) {
  await enterText('Message', text);
  await press('Send');
}
