import {
  numeric,
  timestamp,
  type PgNumericNumberBuilderInitial,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

export const decimal = (): PgNumericNumberBuilderInitial<''> => numeric({ mode: 'number' });

export const instant = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true });
