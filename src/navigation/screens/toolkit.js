import { ROUTES } from '../routes';

export const TOOLKIT_SCREENS = {
  [ROUTES.toolkit]: {
    getComponent: () => require('../../screens/toolkit/ToolkitScreen').ToolkitScreen,
  },
  [ROUTES.toolDetail]: {
    getComponent: () => require('../../screens/toolkit/ToolDetailScreen').ToolDetailScreen,
  },
  [ROUTES.customTool]: {
    getComponent: () => require('../../screens/toolkit/CustomToolScreen').CustomToolScreen,
  },
  [ROUTES.backpack]: {
    getComponent: () => require('../../screens/toolkit/BackpackScreen').BackpackScreen,
  },
};
