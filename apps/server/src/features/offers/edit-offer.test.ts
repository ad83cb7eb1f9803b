import { expect, it } from 'vitest';

import {
  buildOfferRequest,
  createApplication,
  createCandidate,
  createOffer,
  createOtherBranchStaff,
  createStaff,
  getAuditActions,
  searchOfferTitles,
} from '../../../test/fixtures';

it('publishes one offer for a repeated request', async () => {
  const staff = await createStaff();
  const body = buildOfferRequest({ title: 'Soudeur' });

  await staff.client.createOffer({ body });
  await staff.client.createOffer({ body });

  expect(await searchOfferTitles(await createCandidate())).toEqual(['Soudeur']);
});

it('accepts pay below the minimum wage', async () => {
  const staff = await createStaff();

  const offer = await staff.client.createOffer({ body: buildOfferRequest({ payMinCents: 1200 }) });

  expect(offer.payMinCents).toBe(1200);
});

it('finds an edited offer by its new title', async () => {
  const [staff, offer] = await Promise.all([createStaff(), createOffer()]);

  await staff.client.updateOffer({
    params: { id: offer.id },
    body: { ...offer, title: 'Grutier' },
  });

  expect(await searchOfferTitles(await createCandidate(), { keyword: 'grutier' })).toEqual([
    'Grutier',
  ]);
});

it('audits the closing of an offer', async () => {
  const [staff, { id }] = await Promise.all([createStaff(), createOffer()]);

  await staff.client.closeOffer({ params: { id } });

  expect(await getAuditActions(staff)).toEqual(['offer.closed']);
});

it('refuses to edit a closed offer', async () => {
  const [staff, offer] = await Promise.all([createStaff(), createOffer({ status: 'closed' })]);

  await expect(
    staff.client.updateOffer({ params: { id: offer.id }, body: offer }),
  ).rejects.toMatchObject({ status: 409, code: 'offer_closed' });
});

it('lists an offer with its application count', async () => {
  const staff = await createStaff();
  await createApplication(await createCandidate());

  expect((await staff.client.listStaffOffers({ query: {} })).items).toMatchObject([
    { applicationCount: 1 },
  ]);
});

it("does not list another branch's offers", async () => {
  const [otherStaff] = await Promise.all([createOtherBranchStaff(), createOffer()]);

  expect((await otherStaff.client.listStaffOffers({ query: {} })).items).toEqual([]);
});
