import { ROUTES } from '../routes';

export const EXPLORE_SCREENS = {
  [ROUTES.explore]: {
    getComponent: () => require('../../screens/explore/ExploreScreen').ExploreScreen,
  },
  [ROUTES.xpeditions]: {
    getComponent: () => require('../../screens/xpeditions/XpeditionsScreen').XpeditionsScreen,
  },
  [ROUTES.xpeditionDetail]: {
    getComponent: () =>
      require('../../screens/xpeditions/XpeditionDetailScreen').XpeditionDetailScreen,
  },
};
