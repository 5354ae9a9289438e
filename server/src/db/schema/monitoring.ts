import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** What staff have been told about a service that the shop depends on. */
export const serviceAlerts = pgTable('service_alerts', {
  service: text().$type<'feed' | 'bank'>().primaryKey(),
  /** Null while it works. */
  fault: text(),
  since: instant().notNull(),
  /** Whether staff are still to hear of this state. */
  pending: boolean().notNull(),
  /** The fault in the last e-mail; null if that told of a recovery. */
  toldFault: text(),
  mailedAt: instant(),
  recentMails: integer().notNull(),
});

/** The orders or products that staff have been told about, for each kind of problem. */
export const listAlerts = pgTable('list_alerts', {
  problem: text().$type<'refund_stuck' | 'under_buy_back'>().primaryKey(),
  told: jsonb().$type<string[]>().notNull(),
  mailedAt: instant().notNull(),
});
