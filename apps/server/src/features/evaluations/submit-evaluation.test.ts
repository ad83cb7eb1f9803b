import { expect, it } from 'vitest';

import {
  buildEvaluationRequest,
  createEvaluation,
  createStaff,
  createTempWorker,
  getNotificationTypes,
  testServer,
} from '../../../test/fixtures';

const OCTOBER = { startDate: '2026-10-01', endDate: '2026-10-30' };

function evaluateAssignment(worker, fields) {
  return worker.client.submitEvaluation({
    body: buildEvaluationRequest(worker.assignment, fields),
  });
}

async function createSafetyScores(clientName, safetyScores) {
  for (const safety of safetyScores) {
    const { assignment } = await createTempWorker({ assignment: { clientName } });
    await createEvaluation(assignment, { safety });
  }
}

async function listClientRatings() {
  const staff = await createStaff();
  return (await staff.client.listClientRatings({ query: {} })).items;
}

it('answers 422 eight days before the end', async () => {
  testServer.clock.setCurrentTime('2026-10-22T21:59:00Z');

  await expect(
    evaluateAssignment(await createTempWorker({ assignment: OCTOBER })),
  ).rejects.toMatchObject({
    status: 422,
    code: 'evaluation_not_open',
  });
});

it('accepts an evaluation seven days before the end', async () => {
  testServer.clock.setCurrentTime('2026-10-22T22:00:00Z');

  expect(await evaluateAssignment(await createTempWorker({ assignment: OCTOBER }))).toMatchObject({
    overall: 4,
  });
});

it('answers 409 to a second evaluation', async () => {
  const worker = await createTempWorker({ assignment: OCTOBER });
  await evaluateAssignment(worker);

  await expect(evaluateAssignment(worker)).rejects.toMatchObject({ status: 409 });
});

it('returns the first evaluation for a repeated request', async () => {
  const worker = await createTempWorker({ assignment: OCTOBER });
  const evaluation = await evaluateAssignment(worker);

  expect(await evaluateAssignment(worker, { id: evaluation.id })).toEqual(evaluation);
});

it('rejects a short assignment that has not started', async () => {
  const worker = await createTempWorker({
    assignment: { startDate: '2027-01-11', endDate: '2027-01-12' },
  });

  await expect(evaluateAssignment(worker)).rejects.toMatchObject({ code: 'evaluation_not_open' });
});

it.each([0, 6, 3.5])('rejects the score %d', async (safety) => {
  const worker = await createTempWorker({ assignment: OCTOBER });

  await expect(evaluateAssignment(worker, { safety })).rejects.toMatchObject({
    fieldErrors: [{ path: 'safety' }],
  });
});

it.each([
  [2, ['evaluation_low_safety']],
  [3, []],
])('for the safety score %i, sends the branch %j', async (safety, expectedTypes) => {
  const staff = await createStaff();

  await evaluateAssignment(await createTempWorker({ assignment: OCTOBER }), { safety });

  expect(await getNotificationTypes(staff)).toEqual(expectedTypes);
});

it('lists first a client with a low safety score, even with a better mean', async () => {
  await createSafetyScores('Logivane', [3]);
  await createSafetyScores('Valdor', [5, 5, 2]);

  expect(await listClientRatings()).toMatchObject([
    { clientName: 'Valdor', safety: 4, lowSafetyCount: 1 },
    { clientName: 'Logivane', safety: 3, lowSafetyCount: 0 },
  ]);
});

it('groups the spellings of one client', async () => {
  await createSafetyScores('Hôtel Bellerive', [4]);
  await createSafetyScores('HOTEL  bellerive', [5]);

  expect(await listClientRatings()).toMatchObject([{ evaluationCount: 2, safety: 4.5 }]);
});
