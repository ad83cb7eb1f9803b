import { randomUUID } from 'node:crypto';

import type { BenefitFields } from '@relais/contracts';
import { saveBenefit } from '@relais/server/features/benefits/save-benefit';

import { createPastServices, type DemoAgency } from '../demo-agency';

const BENEFITS: BenefitFields[] = [
  {
    category: 'housing',
    title: 'Garantie Visale',
    summary: 'Action Logement se porte garant de votre loyer auprès du propriétaire.',
    eligibility: 'À demander avant de signer le bail, selon votre âge et vos revenus.',
    url: 'https://www.visale.fr',
  },
  {
    category: 'housing',
    title: 'Loca-Pass',
    summary: 'Un prêt pour verser le dépôt de garantie de votre logement.',
    eligibility: 'À demander dès votre entrée dans les lieux.',
    url: 'https://www.actionlogement.fr',
  },
  {
    category: 'money',
    title: 'Microcrédit du FASTT',
    summary: 'Un prêt pour un projet lié à l’emploi, comme un permis ou un véhicule.',
    eligibility: 'Après étude de votre budget par un conseiller.',
    url: 'https://www.fastt.org',
    thresholdHours: 414,
  },
  {
    category: 'travel',
    title: 'Location de véhicule du FASTT',
    summary: 'Une voiture ou un deux-roues pour vous rendre sur votre mission.',
    eligibility: 'Pendant une mission, ou pour en commencer une.',
    url: 'https://www.fastt.org',
  },
  {
    category: 'travel',
    title: 'Abonnement de transport',
    summary: 'La moitié de votre abonnement est remboursée sur votre bulletin de paie.',
    eligibility: 'Envoyez votre justificatif à l’agence.',
    phone: '+33465710120',
  },
  {
    category: 'family',
    title: 'Garde d’enfants d’urgence',
    summary: 'Le FASTT organise une garde à domicile quand votre solution habituelle fait défaut.',
    eligibility: 'Pour commencer ou poursuivre une mission.',
    url: 'https://www.fastt.org',
  },
  {
    category: 'health',
    title: 'Intérimaires Santé',
    summary: 'La mutuelle des intérimaires, qui vous suit d’une mission à l’autre.',
    eligibility: 'Affiliation automatique une fois le palier atteint.',
    url: 'https://www.interimairessante.fr',
    thresholdHours: 414,
  },
];

export async function seedBenefits({ services, users }: DemoAgency): Promise<void> {
  for (const fields of BENEFITS)
    await saveBenefit(
      createPastServices(services, { months: 3 }),
      users.antoine.id,
      randomUUID(),
      fields,
    );
}
