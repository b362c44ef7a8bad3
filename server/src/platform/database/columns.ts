import type { HasDefault, IsIdentity, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  bigint,
  type PgBigInt53BuilderInitial,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export function defineUuidPrimaryKey(): HasDefault<
  IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>
> {
  return uuid().primaryKey().defaultRandom();
}

/** For append-only tables, where the id is also the chronological order. */
export function defineSequencePrimaryKey(): IsIdentity<
  IsPrimaryKey<NotNull<PgBigInt53BuilderInitial<''>>>,
  'always'
> {
  return bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity();
}

/** Millisecond precision matches `Date`, so that a cursor identifies its row exactly. */
export function defineTimestamp(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
