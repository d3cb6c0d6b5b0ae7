import { ROUTES } from '../routes';

export const BREATHING_SCREENS = {
  [ROUTES.breathingRoom]: {
    getComponent: () => require('../../screens/breathing/BreathingRoomScreen').BreathingRoomScreen,
  },
  [ROUTES.breathingSession]: {
    getComponent: () => require('../../screens/breathing/session/SessionScreen').SessionScreen,
    options: { animation: 'fade' },
  },
};
