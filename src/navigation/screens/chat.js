import { ROUTES } from '../routes';

export const CHAT_SCREENS = {
  [ROUTES.chat]: { getComponent: () => require('../../screens/chat/ChatScreen').ChatScreen },
};
