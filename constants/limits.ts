/** Longest text that a form field takes in. Above every format's own limit. */
export const MAX_FIELD_LENGTH = 20_000;
export const MAX_TITLE_LENGTH = 80;
/** Room for fifty densely printed pages. */
export const MAX_NOTE_LENGTH = 500_000;
export const MAX_PAGES = 50;
/** Long side of a stored page, in pixels. */
export const PAGE_SIDE = 2000;
export const JPEG_QUALITY = 0.8;
/** Above the 200 megapixels of the largest phone cameras. */
export const MAX_MEGAPIXELS = 250;
