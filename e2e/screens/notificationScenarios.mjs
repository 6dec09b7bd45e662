export const NOTIFICATION_SCENARIOS = {};
