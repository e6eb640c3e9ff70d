export const LINK_PREFIX = 'moonread://';

export const linking = {
  enabled: true,
  prefixes: [LINK_PREFIX],
  // A linked screen opens above the tabs, so that Back leads into the app.
  config: { initialRouteName: 'Tabs' as const },
};
