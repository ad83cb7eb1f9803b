import { expect, it } from 'vitest';

import {
  buildOfferRequest,
  createCandidate,
  createOffer,
  createSearchAlert,
  runDuringTransaction,
  runSearchAlertsJob,
  testServer,
} from '../../../test/fixtures';
import { getCommune } from '../communes/get-commune';
import { insertOffers } from '../offers/save-offers';

/** Shares no word with the default offer, whose transaction locks its vocabulary rows. */
const UNRELATED_OFFER = {
  title: 'Maçon',
  clientName: 'Batiro',
  description: 'Chantier',
  requirements: [],
  communeCode: '75056',
};

async function createSubscriber(search) {
  const candidate = await createCandidate();
  return { ...candidate, alert: await createSearchAlert(candidate, search) };
}

async function listNotifications(user) {
  return (await user.client.listNotifications({ query: {} })).items;
}

it('sends one notification for all the new matches', async () => {
  const user = await createSubscriber();
  await createOffer();
  await createOffer();

  await runSearchAlertsJob();

  expect(await listNotifications(user)).toMatchObject([
    {
      category: 'offers',
      title: '2 nouvelles offres',
      body: 'Cariste · Lyon · 25\u00a0km',
      path: `/search-alerts/${user.alert.id}`,
    },
  ]);
});

it.each([
  { title: 'Maçon' },
  { communeCode: '75056' },
  { sector: 'industry' },
  { contractType: 'permanent' },
  { status: 'closed' },
])('ignores an offer with %j', async (fields) => {
  const user = await createSubscriber({
    keyword: 'cariste',
    sector: ['logistics'],
    contractType: ['temp'],
  });
  await createOffer(fields);

  await runSearchAlertsJob();

  expect(await listNotifications(user)).toEqual([]);
});

it('ignores an offer that predates the alert', async () => {
  await createOffer();
  const user = await createSubscriber();

  await runSearchAlertsJob();

  expect(await listNotifications(user)).toEqual([]);
});

it('counts an offer imported with an earlier publication date', async () => {
  const user = await createSubscriber();
  await createOffer({ createdAt: new Date('2027-01-02') });

  await runSearchAlertsJob();

  expect(await listNotifications(user)).toHaveLength(1);
});

it('notifies once when two jobs run concurrently', async () => {
  const user = await createSubscriber();
  await createOffer();

  await Promise.all([runSearchAlertsJob(), runSearchAlertsJob()]);

  expect(await listNotifications(user)).toHaveLength(1);
});

it('sends no second notification on the same day', async () => {
  const user = await createSubscriber();
  await createOffer();
  await runSearchAlertsJob();
  await createOffer();

  await runSearchAlertsJob();

  expect(await listNotifications(user)).toHaveLength(1);
});

it('counts only the offers since the last notification on the next day', async () => {
  const user = await createSubscriber();
  await createOffer();
  await runSearchAlertsJob();
  await createOffer();
  testServer.clock.advanceTime({ days: 1 });

  await runSearchAlertsJob();

  expect(await listNotifications(user)).toMatchObject([
    { title: '1 nouvelle offre' },
    { title: '1 nouvelle offre' },
  ]);
});

it('sends nothing for a deleted alert', async () => {
  const user = await createSubscriber();
  await createOffer();
  await user.client.deleteSearchAlert({ params: { id: user.alert.id } });

  await runSearchAlertsJob();

  expect(await listNotifications(user)).toEqual([]);
});

it('sends nothing to a user whose deletion is pending', async () => {
  const user = await createSubscriber();
  await createOffer();
  await user.client.requestDeletion({ body: { password: user.password } });

  await runSearchAlertsJob();

  const query = testServer.database
    .selectFrom('notifications')
    .select('id')
    .where('category', '=', 'offers');
  expect(await query.execute()).toEqual([]);
});

it('counts an offer whose transaction commits after that of a later offer', async () => {
  const user = await createSubscriber();
  const commune = await getCommune(testServer.database, '69123');
  const offer = buildOfferRequest({ commune, createdAt: testServer.clock.getCurrentTime() });

  await runDuringTransaction(
    (transaction) => insertOffers(transaction, [offer]),
    () => createOffer(UNRELATED_OFFER).then(runSearchAlertsJob),
  );

  expect(await listNotifications(user)).toMatchObject([{ title: '1 nouvelle offre' }]);
});
