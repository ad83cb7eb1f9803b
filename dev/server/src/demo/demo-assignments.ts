import { DEFAULT_WORK_WEEKDAYS, type AssignmentDetails, type UsualHours } from '@relais/contracts';

import type { DemoPersonKey } from './demo-people';

type DemoClient = Omit<AssignmentDetails, 'jobTitle' | 'hourlyRateCents'>;

function buildUsualHours(startTime: string, endTime: string, breakMinutes: number): UsualHours {
  return { startTime, endTime, breakMinutes, isoWeekdays: DEFAULT_WORK_WEEKDAYS };
}

const LOGIVANE: DemoClient = {
  clientName: 'Logivane',
  sector: 'logistics',
  city: 'Saint-Priest',
  address: '14 rue du Lyonnais',
  usualHours: buildUsualHours('08:00', '16:00', 60),
  contactName: 'Sandrine Faure',
  contactPhone: '+33465710184',
  instructions:
    'Présentez-vous au poste de garde, porte B, avec une pièce d’identité. Chaussures de sécurité obligatoires ; le gilet est fourni.',
};
const VALDOR: DemoClient = {
  clientName: 'Cartonnages Valdor',
  sector: 'industry',
  city: 'Vénissieux',
  address: '27 boulevard Marcel-Sembat',
  usualHours: buildUsualHours('07:30', '15:00', 30),
};
const POLYMERIA: DemoClient = {
  clientName: 'Polymeria Est',
  sector: 'industry',
  city: 'Meyzieu',
  address: '6 avenue Lionel-Terray',
  usualHours: buildUsualHours('06:00', '13:30', 30),
  contactName: 'Olivier Chapuis',
  contactPhone: '+33465710152',
};
const FERRALIS: DemoClient = {
  clientName: 'Ateliers Ferralis',
  sector: 'maintenance',
  city: 'Feyzin',
  address: '3 rue Henri-Becquerel',
  usualHours: buildUsualHours('22:00', '06:00', 30),
  instructions: 'La nuit, entrez par le portail nord et signez le registre.',
};
const BIOVALLEE: DemoClient = {
  clientName: 'Laboratoires pharmaceutiques Biovallée Auvergne-Rhône-Alpes',
  sector: 'healthcare',
  city: 'Saint-Didier-au-Mont-d’Or',
  address: '112 chemin du Moulin-Carron, bâtiment des Peupliers',
  usualHours: buildUsualHours('09:00', '17:00', 45),
};
const BELLERIVE: DemoClient = {
  clientName: 'Hôtel Bellerive',
  sector: 'hospitality',
  city: 'Paris',
  address: '40 quai de la Loire',
  usualHours: buildUsualHours('07:00', '15:00', 60),
};

/** An assignment runs from the Monday of its first week to the Friday of its last; 0 is this week. */
export const DEMO_ASSIGNMENTS: [
  DemoPersonKey,
  DemoClient,
  jobTitle: string,
  hourlyRateCents: number,
  firstWeekIndex: number,
  lastWeekIndex: number,
][] = [
  ['malik', VALDOR, 'Magasinier', 1280, -26, -1],
  ['malik', LOGIVANE, 'Cariste CACES 3', 1320, 0, 3],
  ['malik', LOGIVANE, 'Cariste CACES 5', 1360, 4, 7],
  ['lea', VALDOR, 'Agente de conditionnement', 1260, -12, -5],
  ['lea', POLYMERIA, 'Opératrice de production', 1290, -4, 0],
  ['nabil', FERRALIS, 'Soudeur', 1480, -14, -7],
  ['nabil', FERRALIS, 'Technicien de maintenance de nuit', 1640, -6, 9],
  ['karim', VALDOR, 'Manutentionnaire', 1255, -16, -11],
  ['karim', POLYMERIA, 'Magasinier', 1270, -10, -4],
  ['karim', LOGIVANE, 'Agent de quai', 1275, -3, 1],
  ['marie', BIOVALLEE, 'Opératrice de contrôle qualité en salle blanche', 1410, -10, -3],
  ['marie', BIOVALLEE, 'Conductrice de ligne de conditionnement pharmaceutique', 1465, -2, 5],
  ['paul', LOGIVANE, 'Manutentionnaire', 1260, 1, 2],
  ['bruno', VALDOR, 'Manutentionnaire', 1260, 0, 0],
  ['gilles', LOGIVANE, 'Préparateur de commandes', 1260, -22, -15],
  ['fatou', BELLERIVE, 'Réceptionniste', 1340, -5, 4],
];
