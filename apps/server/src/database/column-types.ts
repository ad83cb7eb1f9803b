import type { ColumnType } from 'kysely';

/** A `timestamptz` column: read as an ISO instant, written from a Date or an ISO instant. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

/** A `jsonb` column: read as `Value`, written with `JSON.stringify`. */
export type Json<Value> = ColumnType<Value, string, string>;
