export const MAX_FILE_MEGABYTES = 10;
export const MAX_UPLOAD_MEGABYTES = 100;
export const MAX_FILE_COUNT = 1000;
