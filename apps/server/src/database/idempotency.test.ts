import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createTempWorker } from '../../test/fixtures';

it('treats the same fields in another order as a repeated request', async () => {
  const { client } = await createTempWorker({ workedMinutes: 20 * 60 });
  const id = randomUUID();
  const advance = await client.requestAdvance({ body: { id, amountCents: 5000 } });

  expect(await client.requestAdvance({ body: { amountCents: 5000, id } })).toEqual(advance);
});
