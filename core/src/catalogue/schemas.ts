import { z } from 'zod';
import { decimalField, idField, lineField, textField } from '../common/fields';
import { failsAs } from '../common/problems';
import { itemIdField } from '../prices/schemas';
import { CATEGORIES, DIAMETER_MM, hasSizes, MAX_IMAGES, MAX_SIZES, SORTS, STAFF_FILTERS } from './catalogue';

const category = z.enum(CATEGORIES);
const grams = decimalField(4).positive().max(10_000);
const stock = z.int().min(0).max(1_000_000);
const diameterField = decimalField(1).min(DIAMETER_MM.min).max(DIAMETER_MM.max);

const productSize = z.object({
  id: idField,
  innerDiameterMm: z.number(),
  stock: z.int(),
  grams: z.number().nullable().describe("null: the product's own weight"),
  price: z.number().nullable(),
});
export type ProductSize = z.infer<typeof productSize>;

export const productSchema = z.object({
  id: idField,
  category,
  name: z.string(),
  code: z.string().nullable().describe("The shop's stock code"),
  description: z.string().nullable(),
  images: z.array(z.string()).describe('Paths on this server; add /thumb for the small copy'),
  grams: z.number(),
  purityMilli: z.int(),
  laborFeeTry: z.number(),
  priceItemId: z.string().nullable().describe('The board row it follows; null: the gram gold formula'),
  priceItemQty: z.int().describe('The coins in the pack, where it follows a coin row'),
  stock: z.int().describe('Pieces that can be ordered now'),
  visible: z.boolean(),
  price: z.number().nullable().describe('The lowest among its sizes; null until its row is published'),
  sizes: z.array(productSize).describe('Smallest first, without retired sizes'),
});
export type Product = z.infer<typeof productSchema>;

export const productPageSchema = z.object({ items: z.array(productSchema), total: z.int() });
export type ProductPage = z.infer<typeof productPageSchema>;

const blankAsAbsent = (value: unknown): unknown => (value === '' ? undefined : value);

export const productQuerySchema = z.object({
  category: z.preprocess(blankAsAbsent, category.optional()),
  q: lineField(100).optional().describe('Words of the name, code, category, carat or weight'),
  size: z.coerce.number().optional().describe('Only bracelets with this diameter in stock'),
  fits: z.coerce.number().optional().describe('Only bracelets in stock in this diameter, or under 2 mm more'),
  sort: z.preprocess(blankAsAbsent, z.enum(SORTS).default('newest')),
  ids: z.string().max(4000).optional().describe('Only these products, comma-separated, all on one page'),
  limit: z.preprocess(blankAsAbsent, z.coerce.number().int().min(1).max(100).default(24)),
  offset: z.coerce.number().int().min(0).default(0),
});
export type ProductQuery = z.infer<typeof productQuerySchema>;

export const staffProductQuerySchema = productQuerySchema.extend({
  only: z.preprocess(blankAsAbsent, z.enum(STAFF_FILTERS).optional()),
});

const inStockNow = {
  stock: z.int().describe('Pieces on the shelf, held ones included'),
  held: z.int().describe('Pieces held by pending orders'),
  sold: z
    .int()
    .describe('Rises with each piece sold, online or at the counter, and falls when one comes back'),
};

export const staffProductSchema = productSchema.extend({
  ...inStockNow,
  version: z.int(),
  sizes: z.array(productSize.extend({ ...inStockNow, retired: z.boolean() })),
});
export type StaffProduct = z.infer<typeof staffProductSchema>;

export const staffProductPageSchema = z.object({ items: z.array(staffProductSchema), total: z.int() });
export type StaffProductPage = z.infer<typeof staffProductPageSchema>;

const productFields = z.object({
  category,
  name: lineField(120).min(1),
  code: lineField(40).nullish().describe('No two products share one, whatever its case'),
  description: textField(2000).nullish(),
  grams,
  purityMilli: z.int().min(1).max(1000),
  laborFeeTry: decimalField(2).min(0).max(10_000_000),
  priceItemId: itemIdField.nullish().describe('A gold or coin row to follow; null: the gram gold formula'),
  priceItemQty: z.int().min(1).max(1000).optional().describe('The coins in the pack; 1 by default'),
  stock: stock.optional().describe("Ignored for bracelets, whose stock is their sizes'"),
  visible: z.boolean(),
  images: z.array(z.string().max(100)).max(MAX_IMAGES).optional().describe('Paths from POST /staff/images'),
  sizes: z
    .array(z.object({ innerDiameterMm: diameterField, stock, grams: grams.nullish() }))
    .max(MAX_SIZES)
    .optional()
    .describe('Every size on offer; one left out is removed, or retired if it was ever ordered'),
});

export const productInputSchema = productFields
  .refine(
    (product) => hasSizes(product.category) || !product.sizes?.length,
    failsAs('size_not_allowed', 'sizes'),
  )
  .refine(
    (product) => !hasSizes(product.category) || !product.visible || Boolean(product.sizes?.length),
    failsAs('size_needed', 'sizes'),
  )
  .superRefine(({ sizes = [] }, context) => {
    sizes.forEach((size, index) => {
      if (sizes.findIndex((other) => other.innerDiameterMm === size.innerDiameterMm) === index) return;
      context.addIssue({
        code: 'custom',
        message: 'duplicate_size',
        path: ['sizes', index, 'innerDiameterMm'],
      });
    });
  });
export type ProductInput = z.infer<typeof productInputSchema>;

export const newProductSchema = productInputSchema.safeExtend({
  id: idField.optional().describe('Chosen by the sender, so that a repeated request makes no second product'),
});
export type NewProduct = z.infer<typeof newProductSchema>;

export const productChangeSchema = productFields
  .partial()
  .extend({ version: z.int().describe('The version the edit started from') });
export type ProductChange = z.infer<typeof productChangeSchema>;

export const counterSaleSchema = z.object({ sizeId: idField.nullish(), qty: stock.min(1) });
export type CounterSale = z.infer<typeof counterSaleSchema>;

export const uploadedImageSchema = z.object({ path: z.string() });
export type UploadedImage = z.infer<typeof uploadedImageSchema>;
