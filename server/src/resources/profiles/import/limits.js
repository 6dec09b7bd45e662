export const MAX_IMPORT_MEGABYTES = 200;
export const MAX_PROBLEM_COUNT = 100;
export const MAX_REMOVAL_PERCENT = 10;
