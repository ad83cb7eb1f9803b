import { randomUUID } from 'node:crypto';

import {
  addCalendarDays,
  applyNonBreakingSpaces,
  getWeekStart,
  SECTORS,
  type ContractType,
  type OfferFields,
} from '@relais/contracts';
import { searchCommunes } from '@relais/server/features/communes/search-communes';
import { insertOffers, type NewOffer } from '@relais/server/features/offers/save-offers';
import { subMinutes } from 'date-fns';

import type { DemoAgency } from '../demo-agency';
import type { DemoBranchKey } from '../demo-branches';
import { DEMO_JOBS } from '../demo-jobs';
import { DEMO_CITIES, DEMO_CLIENT_NAMES } from '../demo-workplaces';

const OFFER_COUNTS: [DemoBranchKey, number][] = [
  ['lyon', 120],
  ['paris', 32],
  ['marseille', 16],
  ['lille', 16],
  ['nantes', 16],
];
const PUBLICATION_INTERVAL_MINUTES = 410;
const CONTRACT_TYPE_CYCLE: ContractType[] = [
  'temp',
  'temp',
  'temp',
  'fixed',
  'temp',
  'temp',
  'permanent',
];
const PAY_SPREADS_CENTS = [70, 90, 100, 0, 150];
const WEEKLY_HOURS = [35, 37, 35, 39, 35, 30, 35, 35];
const SCHEDULES = [
  'Horaires de journée, du lundi au vendredi.',
  'Une semaine du matin, une semaine d’après-midi ; le planning est remis quinze jours avant.',
  'Horaires fixes, à convenir avec votre responsable.',
];
const PERKS = [
  'Une personne de l’équipe vous accompagne pendant la première semaine.',
  'Titres-restaurant dès le premier jour.',
  'Le site est desservi par les transports en commun.',
  'Parking gratuit et indemnité de repas.',
  'Une formation au poste est prévue à votre arrivée.',
];

/** The first job of each sector, then the second of each, so that neighbours in a list differ. */
const JOBS = SECTORS.flatMap((sector) =>
  DEMO_JOBS[sector].map((job, rank) => ({ sector, job, rank })),
).toSorted((left, right) => left.rank - right.rank);

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items is empty');
  return item;
}

function buildOfferFields(index: number, today: string): Omit<OfferFields, 'communeCode'> {
  const { sector, job, rank } = getCyclicItem(JOBS, index);
  const [title, basePayCents, tasks, ...requirements] = job;
  const cycleIndex = Math.floor(index / JOBS.length);
  const payMinCents = basePayCents + cycleIndex * 20;
  const contractType = getCyclicItem(CONTRACT_TYPE_CYCLE, index);
  const isNegotiable = contractType === 'permanent' && index % 2 === 1;
  return {
    title,
    sector,
    contractType,
    requirements,
    clientName: getCyclicItem(DEMO_CLIENT_NAMES[sector], rank + cycleIndex),
    description: applyNonBreakingSpaces(
      `${tasks}\n\n${getCyclicItem(SCHEDULES, index)} ${getCyclicItem(PERKS, index)}`,
    ),
    weeklyMinutes: getCyclicItem(WEEKLY_HOURS, index) * 60,
    ...(!isNegotiable && {
      payMinCents,
      payMaxCents: payMinCents + getCyclicItem(PAY_SPREADS_CENTS, index),
      startDate: addCalendarDays(getWeekStart(today), getCyclicItem([7, 8, 14, 21], index)),
    }),
  };
}

export async function seedOffers({
  services: { database, clock },
  branchIds,
  today,
}: DemoAgency): Promise<void> {
  for (const [branchKey, offerCount] of OFFER_COUNTS) {
    const matches = await Promise.all(
      DEMO_CITIES[branchKey].map((city) => searchCommunes(database, city)),
    );
    const communes = matches.flatMap((cityMatches) => cityMatches.slice(0, 1));
    const offers = Array.from({ length: offerCount }, (_value, index): NewOffer => {
      const commune = getCyclicItem(communes, index);
      return {
        ...buildOfferFields(index, today),
        id: randomUUID(),
        branchId: branchIds[branchKey],
        commune,
        communeCode: commune.code,
        createdAt: subMinutes(clock.getCurrentTime(), 45 + index * PUBLICATION_INTERVAL_MINUTES),
      };
    });
    await database.transaction().execute((transaction) => insertOffers(transaction, offers));
  }
}
