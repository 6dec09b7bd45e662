export const shareSheet = {
  shareLink: async ({url}) => window.open(url, '_blank', 'noopener'),
};
