export const CATEGORIES = ['bracelet', 'adornment', 'packaged_gram', 'jewellery'] as const;
export type Category = (typeof CATEGORIES)[number];

export const SORTS = ['newest', 'price_asc', 'price_desc', 'weight_asc', 'weight_desc'] as const;
export type Sort = (typeof SORTS)[number];

export const STAFF_FILTERS = ['sold_out', 'hidden', 'unorderable'] as const;
export type StaffFilter = (typeof STAFF_FILTERS)[number];

/** Whether its products are stocked and ordered by size. */
export const hasSizes = (category: Category | undefined): boolean => category === 'bracelet';

/** 24, 22, 18, 14 and 8 carat, as Turkish shops stamp them. */
export const USUAL_PURITIES = [995, 916, 750, 585, 333] as const;

export const DIAMETER_MM = { min: 40, max: 90 } as const;
export const MAX_SIZES = 60;
export const MAX_IMAGES = 8;
export const IMAGE_MAX_BYTES = 10 * 1024 * 1024;
export const MAX_CART_LINES = 50;

export function thumbnailPath(imagePath: string): string {
  return `${imagePath}/thumb`;
}

/** Stock codes match whatever their case, with any of the four Turkish i's. */
export function codeKey(code: string): string {
  return code.normalize().replace(/[İı]/g, 'i').toLowerCase();
}
