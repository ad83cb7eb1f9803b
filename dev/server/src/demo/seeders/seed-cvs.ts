import { randomUUID } from 'node:crypto';

import type { CvContent } from '@relais/contracts';
import { buildCv } from '@relais/server/features/cv-builder/build-cv';
import { getCvDraft } from '@relais/server/features/cv-builder/get-cv-draft';
import { getProfile } from '@relais/server/features/profile/get-profile';

import { createPastServices, type DemoAgency, type DemoUser } from '../demo-agency';
import type { DemoPersonKey } from '../demo-people';
import { DEMO_CLIENT_NAMES } from '../demo-workplaces';

const PEOPLE_WITH_HISTORY: DemoPersonKey[] = ['sofia', 'malik'];
const PEOPLE_WITH_CV: DemoPersonKey[] = [
  ...PEOPLE_WITH_HISTORY,
  'thomas',
  'yanis',
  'chloe',
  'awa',
  'hugo',
  'julien',
  'lucas',
  'lea',
  'nabil',
  'karim',
  'paul',
  'marie',
  'fatou',
];
const ACHIEVEMENTS = [
  'Poste tenu en autonomie dans une équipe de dix personnes. Accueil et formation des nouveaux arrivants.',
  'Missions régulières en période de forte activité, dans le respect des délais et des règles de sécurité.',
  'Premier emploi en alternance : apprentissage du métier et de ses outils auprès d’un tuteur.',
];

async function buildCvContent({ services, today }: DemoAgency, user: DemoUser): Promise<CvContent> {
  const { content } = await getCvDraft(services, user);
  const { desiredJobs, sectors, commune } = await getProfile(services.database, user.id);
  const [sector = 'logistics'] = sectors;
  const getPastYear = (yearCount: number): string => String(Number(today.slice(0, 4)) - yearCount);
  return {
    ...content,
    experiences: DEMO_CLIENT_NAMES[sector].toReversed().map((employer, index) => ({
      jobTitle: desiredJobs[index % desiredJobs.length] ?? content.headline,
      employer,
      city: commune?.name,
      startDate: `${getPastYear(2 * index + 3)}-09`,
      endDate: `${getPastYear(2 * index + 1)}-03`,
      description: ACHIEVEMENTS[index],
    })),
    educations: [{ title: 'Baccalauréat professionnel', endDate: getPastYear(7) }],
    qualifications: [
      ...(sector === 'logistics' ? [{ name: 'CACES R489 cat. 3' }] : []),
      { name: 'SST' },
    ],
    licences: ['B'],
    hasVehicle: true,
    languages: [
      { name: 'Français', level: 'fluent' },
      { name: 'Anglais', level: 'basic' },
    ],
  };
}

export async function seedCvs(agency: DemoAgency): Promise<void> {
  for (const personKey of PEOPLE_WITH_CV) {
    const user = agency.users[personKey];
    const content = await buildCvContent(agency, user);
    const agesDays = PEOPLE_WITH_HISTORY.includes(personKey) ? [32, 29, 26, 23] : [23];
    for (const days of agesDays) {
      const services = createPastServices(agency.services, { days });
      await buildCv(services, user.id, { id: randomUUID(), ...content });
    }
  }
}
