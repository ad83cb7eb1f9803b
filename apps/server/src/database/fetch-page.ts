import type { Page } from '@relais/contracts';
import { sql, type Expression, type SelectQueryBuilder, type StringReference } from 'kysely';
import { DatabaseError } from 'pg';

import { InvalidFieldError } from '../http/errors';

const DEFAULT_PAGE_SIZE = 30;
const DATA_EXCEPTION_CLASS = '22';

interface PageOptions<SortKey> {
  cursor: string | undefined;
  /** Non-null columns or expressions; the last one is unique. */
  sortKeys: SortKey[];
  direction: 'asc' | 'desc';
  pageSize?: number;
}

function createCursorError(): InvalidFieldError {
  return new InvalidFieldError(
    { path: 'cursor', code: 'invalid' },
    'cursor is not a nextCursor of this list',
  );
}

function decodeCursor(cursor: string, expectedLength: number): unknown[] {
  let values: unknown;
  try {
    values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw createCursorError();
  }
  if (!Array.isArray(values) || values.length !== expectedLength) throw createCursorError();
  return values;
}

/** Sorts `query` and returns the rows after `cursor` (keyset pagination). */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  {
    cursor,
    sortKeys,
    direction,
    pageSize = DEFAULT_PAGE_SIZE,
  }: PageOptions<NoInfer<StringReference<Schema, Table>> | Expression<unknown>>,
): Promise<Page<Row>> {
  const keys = sortKeys.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
  let pageQuery = query.limit(pageSize + 1);
  for (const key of keys) pageQuery = pageQuery.orderBy(key, direction);
  if (cursor) {
    const operator = direction === 'asc' ? sql`>` : sql`<`;
    pageQuery = pageQuery.where(
      sql<boolean>`(${sql.join(keys)}) ${operator} (${sql.join(decodeCursor(cursor, keys.length))})`,
    );
  }

  const rows = await pageQuery
    .select(sql<string>`json_build_array(${sql.join(keys)})::text`.as('sortValues'))
    .$castTo<Row & { sortValues: string }>()
    .execute()
    .catch((error: unknown) => {
      const isCursorInvalid =
        cursor && error instanceof DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS);
      throw isCursorInvalid ? createCursorError() : error;
    });
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize),
    nextCursor: lastRow ? Buffer.from(lastRow.sortValues).toString('base64url') : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, convertRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(convertRow), nextCursor: page.nextCursor };
}
