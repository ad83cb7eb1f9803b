import { randomUUID } from 'node:crypto';

import { countDaysBetween } from '@relais/contracts';
import { submitEvaluation } from '@relais/server/features/evaluations/submit-evaluation';

import { createPastServices, type DemoAgency } from '../demo-agency';
import type { DemoPersonKey } from '../demo-people';

type Scores = [overall: number, workplace: number, safety: number, support: number];

const EVALUATIONS: [DemoPersonKey, jobTitle: string, Scores, comment?: string][] = [
  ['nabil', 'Soudeur', [3, 3, 2, 4], 'L’aspiration des fumées est restée en panne deux semaines.'],
  ['lea', 'Agente de conditionnement', [4, 4, 4, 5], 'Équipe accueillante et consignes claires.'],
  ['karim', 'Manutentionnaire', [3, 4, 3, 4], 'Cadence soutenue en fin de mois.'],
  ['karim', 'Magasinier', [4, 4, 5, 4]],
  [
    'marie',
    'Opératrice de contrôle qualité en salle blanche',
    [5, 5, 5, 4],
    'Très bonne formation.',
  ],
];

export async function seedEvaluations({ services, users, today }: DemoAgency): Promise<void> {
  for (const [personKey, jobTitle, [overall, workplace, safety, support], comment] of EVALUATIONS) {
    const { id: assignmentId, endDate } = await services.database
      .selectFrom('assignments')
      .select(['id', 'endDate'])
      .where('userId', '=', users[personKey].id)
      .where('jobTitle', '=', jobTitle)
      .executeTakeFirstOrThrow();
    await submitEvaluation(
      createPastServices(services, { days: countDaysBetween(endDate, today) }),
      users[personKey],
      { id: randomUUID(), assignmentId, overall, workplace, safety, support, comment },
    );
  }
}
