export const BRAND_NAME = 'Tilia';
