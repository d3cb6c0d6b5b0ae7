import { ROUTES } from '../routes';

export const EXPLORE_SCREENS = {
  [ROUTES.explore]: {
    getComponent: () => require('../../screens/explore/ExploreScreen').ExploreScreen,
  },
};
