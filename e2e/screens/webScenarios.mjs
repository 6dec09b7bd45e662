export const WEB_SCENARIOS = {};
