const STORES = [
  {
    name: 'App Store',
    configKey: 'appStoreUrl',
    userAgentPattern: /iPhone|iPad/,
  },
  {name: 'Google Play', configKey: 'playStoreUrl', userAgentPattern: /Android/},
];

/** Lists the configured link of a phone's own store, or of each store on a computer. */
export const listStoreLinks = (config, userAgent = '') => {
  const ownStore = STORES.find(store => store.userAgentPattern.test(userAgent));
  return (ownStore ? [ownStore] : STORES)
    .map(({name, configKey}) => ({
      name,
      url: config[configKey],
      isOwnStore: Boolean(ownStore),
    }))
    .filter(({url}) => url);
};
