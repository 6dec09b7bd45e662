export const createFakeStudioAdapters = () => {
  const sharedLinks = [];
  return {
    shareSheet: {sharedLinks, shareLink: async link => sharedLinks.push(link)},
  };
};
