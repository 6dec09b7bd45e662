/** Makes the next call of `adapter[functionName]` fail as on a full disk. */
export const rejectOnce = (adapter, functionName) =>
  jest.spyOn(adapter, functionName).mockRejectedValueOnce(new Error('ENOSPC'));
