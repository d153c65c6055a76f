import { ROUTES } from '../screens/routes';

/** Any app can send these links, so they only navigate. */
export const linking = {
  prefixes: ['filmexposure://'],
  config: {
    initialRouteName: ROUTES.calculator,
    screens: {
      [ROUTES.calculator]: '',
      [ROUTES.pinhole]: 'pinhole',
      [ROUTES.plan]: 'plan',
      [ROUTES.history]: 'history',
      [ROUTES.gear]: 'gear',
      [ROUTES.timer]: 'timer/:id',
    },
  },
};
