/** Requests the API's list at `path`, and returns its items. */
export const fetchItems = async (server, path) => {
  const response = await fetch(server.url + path);
  return (await response.json()).items;
};
