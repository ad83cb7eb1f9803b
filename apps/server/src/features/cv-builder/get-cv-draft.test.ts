import { expect, it } from 'vitest';

import {
  createAssignment,
  createCandidate,
  createTempWorker,
  saveProfile,
} from '../../../test/fixtures';

it('prefills the name and the headline from the profile', async () => {
  const candidate = await createCandidate();
  await saveProfile(candidate, { desiredJobs: ['Cariste', 'Magasinier'] });

  const { content } = await candidate.client.getCvDraft();

  expect(content).toMatchObject({ fullName: 'Inès Benali', headline: 'Cariste · Magasinier' });
});

it('merges the assignments of one job at one client', async () => {
  const worker = await createTempWorker({
    assignment: { startDate: '2026-09-07', endDate: '2026-10-02' },
  });
  await createAssignment(worker, { startDate: '2026-10-05', endDate: '2026-11-27' });

  const { content } = await worker.client.getCvDraft();

  expect(content.experiences).toEqual([
    { jobTitle: 'Cariste', employer: 'Logivane', startDate: '2026-09', endDate: '2026-11' },
  ]);
});

it('gives an active assignment no endDate', async () => {
  const worker = await createTempWorker();

  const { content } = await worker.client.getCvDraft();

  expect(content.experiences).toEqual([
    { jobTitle: 'Cariste', employer: 'Logivane', startDate: '2027-01' },
  ]);
});

it('omits an assignment that has not started', async () => {
  const worker = await createTempWorker({ assignment: { startDate: '2027-01-11' } });

  const { content } = await worker.client.getCvDraft();

  expect(content.experiences).toEqual([]);
});
