import {
  normalizePayrollNumber,
  normalizeSearchText,
  type Page,
  type PeopleQuery,
  type PersonListItem,
} from '@relais/contracts';
import { sql, type RawBuilder } from 'kysely';

import { fetchPage } from '../../database/fetch-page';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';

const MIN_PHONE_DIGIT_COUNT = 4;

/** A condition on `users`: every word is in the name or email, or the text is a phone or payroll number. */
export function buildPersonFilter(query: string): RawBuilder<boolean> {
  const conditions = [
    sql`upper(ltrim(users.payroll_number, '0')) = ${normalizePayrollNumber(query)}`,
  ];
  // A typed number starts with 0 or 00 where the stored one has its country code.
  const phoneDigits = query.replace(/\D/g, '').replace(/^0+/, '');

  if (/\p{L}/u.test(query)) {
    // Punctuation is removed so that `ndiaye` finds N’Diaye.
    const searchText = sql`regexp_replace(unaccent(concat(users.first_name, users.last_name, users.email)), '[[:punct:] ]', '', 'g')`;
    const patterns = normalizeSearchText(query)
      .split(' ')
      .map((word) => `%${word}%`);
    conditions.push(
      sql`${searchText} ilike all(array(select unaccent(unnest(${patterns}::text[]))))`,
    );
  } else if (phoneDigits.length >= MIN_PHONE_DIGIT_COUNT) {
    conditions.push(sql`users.phone like ${`%${phoneDigits}%`}`);
  }
  return sql<boolean>`(${sql.join(conditions, sql` or `)})`;
}

export function listPeople(
  { database }: Services,
  staff: AuthenticatedUser,
  { query, role, cursor }: PeopleQuery,
): Promise<Page<PersonListItem>> {
  const peopleQuery = database
    .selectFrom('users')
    .select(['id', 'firstName', 'lastName', 'role', 'phone', 'payrollNumber'])
    .where('branchId', 'in', staff.staffBranchIds)
    .where('role', 'in', role ? [role] : ['candidate', 'temp'])
    .where('purgedAt', 'is', null);
  return fetchPage(query ? peopleQuery.where(buildPersonFilter(query)) : peopleQuery, {
    cursor,
    sortKeys: [sql`lower(unaccent(last_name || ' ' || first_name))`, 'id'],
    direction: 'asc',
  });
}
