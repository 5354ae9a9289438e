import { z } from 'zod';
import { ITEM_IDS, pricePlaces } from '../prices/items';
import { amountProblem, quantityProblem } from './quantities';

const MAX_UNIT_COST = 100_000_000;

export const holdingSchema = z
  .object({ itemId: z.enum(ITEM_IDS), qty: z.number().positive(), unitCost: z.number().nullable() })
  .superRefine(({ itemId, qty, unitCost }, context) => {
    const found = {
      qty: quantityProblem(itemId, qty),
      unitCost: unitCost === null ? undefined : amountProblem(unitCost, pricePlaces(itemId), MAX_UNIT_COST),
    };
    for (const [field, params] of Object.entries(found)) {
      if (params) context.addIssue({ code: 'custom', path: [field], message: params.problem, params });
    }
  });

/** `unitCost` is what one piece, or one gram, cost in lira. */
export type Holding = z.infer<typeof holdingSchema> & { id: string };
