import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { getSentMails, signUpCandidate, testServer } from '../../test/fixtures';
import { sendMailJob } from '../mail/enqueue-mail';
import { releaseAbandonedJobs } from './release-abandoned-jobs';

it.each([
  [61, 1],
  [10, 0],
])(
  'after a mail job was locked for %i seconds, sends %i mail',
  async (lockedSeconds, expectedCount) => {
    const { email } = await signUpCandidate();
    await sql`update graphile_worker._private_jobs set locked_by = 'other-instance', locked_at = now() - ${lockedSeconds} * interval '1 second'`.execute(
      testServer.database,
    );

    await releaseAbandonedJobs(testServer.database, [sendMailJob]);

    expect(await getSentMails(email)).toHaveLength(expectedCount);
  },
);
