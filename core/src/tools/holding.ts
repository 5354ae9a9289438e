import { z } from 'zod';
import { pricePlaces, rowOf, type BoardRow } from '../prices/items';
import { amountProblem, quantityProblem } from './quantities';

const MAX_UNIT_COST = 100_000_000;

const fields = z.object({ itemId: z.string(), qty: z.number().positive(), unitCost: z.number().nullable() });

/** `unitCost` is what one piece, or one gram, cost in lira. */
export type Holding = z.infer<typeof fields> & { id: string };

export function holdingSchemaFor(rows: readonly BoardRow[]): typeof fields {
  return fields.superRefine(({ itemId, qty, unitCost }, context) => {
    const found = {
      qty: quantityProblem(rowOf(rows, itemId), qty),
      unitCost: unitCost === null ? undefined : amountProblem(unitCost, pricePlaces(itemId), MAX_UNIT_COST),
    };
    for (const [field, params] of Object.entries(found)) {
      if (params) context.addIssue({ code: 'custom', path: [field], message: params.problem, params });
    }
  });
}
