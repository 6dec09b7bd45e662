/** The `clock` dependency in production. Tests pass one that they control. */
export const systemClock = {now: () => new Date()};
