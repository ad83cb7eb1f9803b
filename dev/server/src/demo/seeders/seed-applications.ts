import { randomUUID } from 'node:crypto';

import { addCalendarDays, getWeekStart, type ApplicationStatus } from '@relais/contracts';
import { createApplication } from '@relais/server/features/applications/create-application';
import { decideApplication } from '@relais/server/features/applications/decide-application';
import { openStaffApplication } from '@relais/server/features/applications/open-staff-application';
import { withdrawApplication } from '@relais/server/features/applications/withdraw-application';
import { closeOffer } from '@relais/server/features/offers/edit-offer';

import { createPastServices, type DemoAgency, type DemoUser } from '../demo-agency';
import { DEMO_BRANCHES } from '../demo-branches';
import type { DemoPersonKey } from '../demo-people';

type LaterStatus = Exclude<ApplicationStatus, 'sent'>;

const APPLICATIONS: [
  DemoPersonKey,
  offerTitle: string,
  ageHours: number,
  LaterStatus[],
  message?: string,
][] = [
  [
    'sofia',
    'Serveur',
    76,
    ['viewed', 'interview'],
    'Bonjour, j’ai tenu un rang pendant trois ans en brasserie et je peux travailler le week-end.',
  ],
  [
    'sofia',
    'Commis de cuisine',
    46,
    ['viewed'],
    'Bonjour, je suis disponible dès lundi et j’ai deux ans d’expérience.',
  ],
  ['sofia', 'Réceptionniste', 216, ['viewed', 'rejected']],
  ['sofia', 'Employé de rayon', 240, ['withdrawn']],
  ['malik', 'Magasinier', 50, ['viewed'], 'Je serai libre à la fin de ma mission actuelle.'],
  ['malik', 'Cariste CACES 3', 5, []],
  ['malik', 'Agent de quai', 288, ['viewed', 'withdrawn']],
  ['malik', 'Chauffeur-livreur', 360, ['viewed', 'rejected']],
  [
    'julien',
    'Préparateur de commandes',
    72,
    ['viewed', 'accepted'],
    'Mon dossier est complet, je peux commencer tout de suite.',
  ],
  ['thomas', 'Maçon', 30, [], 'Huit ans de chantier en gros œuvre, carte BTP à jour.'],
  ['yanis', 'Chauffeur-livreur', 26, [], 'Je connais bien l’est lyonnais.'],
  ['chloe', 'Assistant administratif', 70, ['viewed', 'interview']],
  ['awa', 'Aide-soignant', 7, [], 'Diplômée depuis quatre ans, je cherche un poste de jour.'],
  ['hugo', 'Préparateur de commandes', 2, []],
  ['lucas', 'Électricien du bâtiment', 22, [], 'Je m’installe à Lyon le mois prochain.'],
  [
    'marie',
    'Conducteur de ligne de conditionnement pharmaceutique en salle blanche',
    52,
    ['viewed'],
  ],
];

function changeStatus(
  { services, users: { camille }, today }: DemoAgency,
  applicant: DemoUser,
  applicationId: string,
  status: LaterStatus,
): Promise<unknown> {
  if (status === 'viewed') return openStaffApplication(services, camille, applicationId);
  if (status === 'withdrawn') return withdrawApplication(services, applicant, applicationId);
  const interview = {
    date: addCalendarDays(getWeekStart(today), 8),
    time: '10:30',
    address: `${DEMO_BRANCHES.lyon.address}, Lyon`,
  };
  return decideApplication(
    services,
    camille,
    applicationId,
    status === 'interview' ? { status, interview } : { status },
  );
}

/** The latest open offer of the Lyon branch with this title, at the time of `services.clock`. */
async function getOfferId({ services, branchIds }: DemoAgency, title: string): Promise<string> {
  const { id } = await services.database
    .selectFrom('offers')
    .select('id')
    .where(({ and }) => and({ title, branchId: branchIds.lyon, status: 'open' }))
    .where('createdAt', '<', services.clock.getCurrentTime().toISOString())
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow();
  return id;
}

export async function seedApplications(agency: DemoAgency): Promise<void> {
  const createPastAgency = (hours: number): DemoAgency => ({
    ...agency,
    services: createPastServices(agency.services, { hours }),
  });

  for (const [personKey, offerTitle, ageHours, statuses, message] of APPLICATIONS) {
    const applicant = agency.users[personKey];
    const pastAgency = createPastAgency(ageHours);
    const offerId = await getOfferId(pastAgency, offerTitle);
    const { id } = await createApplication(pastAgency.services, applicant.id, {
      id: randomUUID(),
      offerId,
      message,
    });
    for (const [index, status] of statuses.entries()) {
      const remainingFraction = 1 - (index + 1) / (statuses.length + 1);
      await changeStatus(createPastAgency(ageHours * remainingFraction), applicant, id, status);
    }
    if (statuses.includes('rejected'))
      await closeOffer(agency.services, agency.users.camille, offerId);
  }
}
