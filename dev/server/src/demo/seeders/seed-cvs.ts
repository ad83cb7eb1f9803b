import { randomUUID } from 'node:crypto';

import { CONTENT_TYPES, formatPhoneNumber } from '@relais/contracts';
import { getUser } from '@relais/server/features/auth/get-user';
import { createCv } from '@relais/server/features/cvs/create-cv';
import { storeFile } from '@relais/server/features/files/store-file';
import { getProfile } from '@relais/server/features/profile/get-profile';

import { createCvPdf, type CvContent } from '../create-cv-pdf';
import { createPastServices, type DemoAgency } from '../demo-agency';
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

async function buildCvContent(
  { services: { database }, today }: DemoAgency,
  userId: string,
): Promise<CvContent> {
  const { firstName, lastName, email, phone } = await getUser(database, userId);
  const { desiredJobs, sectors, commune } = await getProfile(database, userId);
  const year = Number(today.slice(0, 4));
  const experiences = DEMO_CLIENT_NAMES[sectors[0] ?? 'logistics']
    .toReversed()
    .map((clientName, index) => ({
      title: desiredJobs[index % desiredJobs.length],
      lines: [
        `${clientName} · ${year - 2 * index - 3} – ${year - 2 * index - 1}`,
        ...ACHIEVEMENTS.slice(index, index + 1),
      ],
    }));
  return {
    firstName,
    lastName,
    headline: desiredJobs.join(' · '),
    sidebarSections: [
      {
        heading: 'Contact',
        entries: [{ lines: [formatPhoneNumber(phone ?? ''), email, commune?.name ?? ''] }],
      },
      { heading: 'Atouts', entries: [{ lines: ['Ponctualité', 'Esprit d’équipe', 'Permis B'] }] },
      { heading: 'Langues', entries: [{ lines: ['Français courant', 'Anglais : notions'] }] },
    ],
    mainSections: [
      { heading: 'Expérience', entries: experiences },
      {
        heading: 'Formation',
        entries: [
          {
            title: 'Sauveteur secouriste du travail',
            lines: [`Certificat renouvelé en ${year - 1}`],
          },
          { title: 'Baccalauréat professionnel', lines: [`Obtenu en ${year - 7}`] },
        ],
      },
    ],
  };
}

export async function seedCvs(agency: DemoAgency): Promise<void> {
  for (const personKey of PEOPLE_WITH_CV) {
    const { id: userId, firstName, lastName } = agency.users[personKey];
    const content = await createCvPdf(await buildCvContent(agency, userId));
    const previousNames = PEOPLE_WITH_HISTORY.includes(personKey)
      ? ['CV.pdf', `CV_${lastName}.pdf`, 'CV_intérim.pdf']
      : [];
    const fileNames = [...previousNames, `CV_${firstName}.pdf`];
    for (const [index, fileName] of fileNames.entries()) {
      const services = createPastServices(agency.services, {
        days: 20 + 3 * (fileNames.length - index),
      });
      const file = await storeFile(services, services.database, {
        id: randomUUID(),
        uploaderId: userId,
        purpose: 'cv',
        fileName,
        contentType: CONTENT_TYPES.pdf,
        content,
      });
      await createCv(services, userId, { id: randomUUID(), fileIds: [file.id] });
    }
  }
}
