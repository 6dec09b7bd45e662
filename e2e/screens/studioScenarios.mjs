export const STUDIO_SCENARIOS = {};
