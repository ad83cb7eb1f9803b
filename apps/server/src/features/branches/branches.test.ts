import { expect, it } from 'vitest';

import { createBranch, createClient, runCommand } from '../../../test/fixtures';

const ARGS = [
  'create-branch',
  '--name',
  'Centre',
  '--address',
  '1 rue Neuve',
  '--phone',
  '04 65 71 01 20',
];

it('lists the branch nearest to a postcode first', async () => {
  await createBranch({ name: 'Paris République', communeCode: '75056' });

  const { items } = await createClient().listBranches({ query: { postcode: '93100' } });

  expect(items.map(({ name }) => name)).toEqual(['Paris République', 'Lyon Part-Dieu']);
});

it("computes opening instants in the branch's time zone", async () => {
  const { id } = await createBranch({ timeZone: 'Indian/Reunion' });

  const { upcomingOpenings } = await createClient().getBranch({ params: { id } });

  expect(upcomingOpenings[0]).toMatchObject({
    startTime: '08:30',
    startInstant: '2027-01-08T04:30:00.000Z',
  });
});

it('creates a branch from the command line', async () => {
  await runCommand(...ARGS, '--city', 'st etienne');

  const { items } = await createClient().listBranches({ query: {} });

  expect(items[0]).toMatchObject({ name: 'Centre', city: 'Saint-Étienne' });
});

it('lists the commune codes of an ambiguous --city', async () => {
  await expect(runCommand(...ARGS, '--city', 'Saint-Denis')).rejects.toThrow('97411 (Saint-Denis)');
});
