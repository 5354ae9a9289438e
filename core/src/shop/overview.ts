import { z } from 'zod';

/** What a new shop has to do, in order. */
export const SETUP_STEPS = ['details', 'terms', 'prices', 'feed', 'bank', 'product'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export const overviewSchema = z.object({
  feed: z
    .enum(['live', 'silent', 'refused', 'unused'])
    .describe('`silent`: no tick renews gram gold. `unused`: prices, if any, are published by hand.'),
  bankDown: z.boolean(),
  waiting: z.int().describe('How many orders are paid and not yet shipped'),
  review: z.array(z.int()).describe('The numbers of the orders that need review'),
  stuckRefunds: z.array(z.int()).describe('The numbers of the orders with a refund due for over an hour'),
  underBuyBack: z.object({ count: z.int(), names: z.array(z.string()).describe('The first few') }),
  setupLeft: z.array(z.enum(SETUP_STEPS)),
});
export type Overview = z.infer<typeof overviewSchema>;
