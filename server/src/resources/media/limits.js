export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_MEGABYTES_BY_KIND = {image: 25, video: 500};
export const MAX_IMAGE_MEGAPIXELS = 100;
