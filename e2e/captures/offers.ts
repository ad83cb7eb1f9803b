import { defineCaptures } from '../support/captures';
import {
  denyPermissions,
  fillField,
  getControl,
  pressButton,
  signInDemoAccount,
} from '../support/open-app';

function createOfferPath(keyword) {
  return async ({ client }) =>
    `/offers/${(await client.searchOffers({ query: { keyword } })).items[0].id}`;
}

function createStaffOfferPath(suffix = '') {
  return async ({ client }) =>
    `/staff/offers/${(await client.listStaffApplications({ query: {} })).items[0].offer.id}${suffix}`;
}

function createSearch(keyword, expectedText) {
  return async (page) => {
    await page.getByRole('searchbox').fill(keyword);
    await page.getByText(expectedText).waitFor();
  };
}

const OFFER_LIST = { account: 'candidate', path: '/offers' };

export const offersCaptures = defineCaptures('offers', [
  { ...OFFER_LIST, name: 'list', hasQueryStates: true },
  {
    ...OFFER_LIST,
    name: 'list-corrected',
    isState: true,
    interact: createSearch('carriste', /Orthographe corrigée/),
  },
  {
    ...OFFER_LIST,
    name: 'list-widen',
    isState: true,
    interact: createSearch('Villefranche', /Élargir à/),
  },
  {
    ...OFFER_LIST,
    name: 'list-empty',
    isState: true,
    interact: createSearch('Astronaute', 'Aucune offre ne correspond'),
  },
  {
    ...OFFER_LIST,
    name: 'filter-sheet',
    async interact(page) {
      await pressButton(page, 'Filtres');
      for (const name of ['Logistique', 'Industrie', 'Intérim'])
        await getControl(page, 'checkbox', name).click();
      await getControl(page, 'button', /^Voir les \d\d offres/).waitFor();
    },
  },
  {
    ...OFFER_LIST,
    name: 'sector-sheet',
    isState: true,
    interact: (page) => pressButton(page, 'Secteur'),
  },
  {
    ...OFFER_LIST,
    name: 'location-denied',
    isState: true,
    async interact(page) {
      await pressButton(page, /^Lyon ·/);
      await getControl(page, 'button', 'Près de moi').waitFor();
      await denyPermissions(page);
      await pressButton(page, 'Près de moi');
      await page.getByText('Position indisponible').waitFor();
    },
  },
  {
    name: 'detail',
    route: '/offers/[id]',
    account: 'julien',
    path: createOfferPath('préparateur saint-priest'),
    hasQueryStates: true,
  },
  {
    name: 'detail-long-title',
    account: 'marie',
    path: createOfferPath('pharmaceutique'),
    isState: true,
  },
  {
    name: 'detail-closed',
    account: 'candidate',
    isState: true,
    async path() {
      const { client } = await signInDemoAccount('staff');
      return `/offers/${(await client.listStaffOffers({ query: { status: 'closed' } })).items[0].id}`;
    },
  },
  {
    name: 'message-sheet',
    account: 'julien',
    path: createOfferPath('magasinier'),
    async interact(page) {
      await pressButton(page, 'Ajouter un message');
      await fillField(page, 'Message (facultatif)', 'Bonjour, je suis disponible dès lundi.');
    },
  },
  {
    name: 'application-sent',
    account: 'fatou',
    path: createOfferPath('préparateur'),
    async interact(page) {
      await pressButton(page, 'Postuler');
      await page.getByText('Candidature envoyée').waitFor();
    },
  },
]);

export const offersStaffCaptures = defineCaptures('offers-staff', [
  { name: 'list', account: 'staff', path: '/staff/offers', hasQueryStates: true },
  {
    name: 'list-empty',
    account: 'otherBranchStaff',
    path: '/staff/offers?status=closed',
    isState: true,
  },
  {
    name: 'detail',
    route: '/staff/offers/[id]',
    hasQueryStates: true,
    account: 'staff',
    path: createStaffOfferPath(),
  },
  {
    name: 'close-sheet',
    account: 'staff',
    path: '/staff/offers',
    isState: true,
    interact: (page) => pressButton(page, 'Clôturer'),
  },
  {
    name: 'edit',
    route: '/staff/offers/[id]/edit',
    account: 'staff',
    path: createStaffOfferPath('/edit'),
  },
  {
    name: 'duplicate',
    account: 'staff',
    path: createStaffOfferPath('/duplicate'),
    route: '/staff/offers/[id]/duplicate',
  },
  { name: 'new', account: 'staff', path: '/staff/offers/new' },
  {
    name: 'new-invalid',
    account: 'staff',
    path: '/staff/offers/new',
    isState: true,
    async interact(page) {
      await fillField(page, /^Salaire min/, '12');
      await fillField(page, /^Salaire max/, '11,50');
      await pressButton(page, 'Publier l’offre');
      await page.getByText('Salaire inférieur au SMIC').waitFor();
    },
  },
]);
