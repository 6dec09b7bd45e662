/**
 * An event without an end time ends when it starts.
 *
 * @param {import('../services/api/types').Event} event
 */
export const hasEventEnded = ({startsAt, endsAt}, now) =>
  Date.parse(endsAt ?? startsAt) <= now;
