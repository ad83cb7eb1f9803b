import type { PersonSummary } from '@relais/contracts';
import { sql, type RawBuilder } from 'kysely';

/** The user of the qualified column `userIdColumn`. Pass a nullable `Summary` for a nullable column. */
export function selectPersonSummary<Summary extends PersonSummary | null = PersonSummary>(
  userIdColumn: `${string}.${string}`,
): RawBuilder<NoInfer<Summary>> {
  return sql`(
    select json_build_object('id', id, 'firstName', first_name, 'lastName', last_name)
    from users where id = ${sql.ref(userIdColumn)}
  )`;
}
