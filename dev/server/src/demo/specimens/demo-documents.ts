import { REQUIRED_DOCUMENT_TYPES, type DocumentType } from '@relais/contracts';

import type { DemoPersonKey } from '../demo-people';
import type { SpecimenOptions } from './render-specimen-files';

/** Pending if it has `pendingMinutes`, rejected if `isBlurred`, otherwise approved. */
export interface DemoDocument extends SpecimenOptions {
  type: DocumentType;
  label?: string;
  expiresInDays?: number;
  pendingMinutes?: number;
}

const DEFAULT_VALIDITY_DAYS: Partial<Record<DocumentType, number>> = {
  identity: 1530,
  medical: 540,
};

/** Adds an approved document for each required type that `documents` lacks. */
function addRequiredDocuments(...documents: DemoDocument[]): DemoDocument[] {
  const missingTypes = REQUIRED_DOCUMENT_TYPES.filter(
    (type) => !documents.some((document) => document.type === type),
  );
  return [
    ...documents,
    ...missingTypes.map((type) => ({ type, expiresInDays: DEFAULT_VALIDITY_DAYS[type] })),
  ];
}

export const DEMO_DOCUMENTS: [DemoPersonKey, DemoDocument[]][] = [
  [
    'ines',
    [
      { type: 'identity', expiresInDays: 1530, hasReverseSide: true },
      { type: 'address', isBlurred: true },
      { type: 'health_card', pendingMinutes: 1370 },
      { type: 'medical', expiresInDays: -3 },
      { type: 'other', label: 'CACES 3' },
    ],
  ],
  ['sofia', addRequiredDocuments({ type: 'address', pendingMinutes: 3180 })],
  [
    'thomas',
    [{ type: 'identity', expiresInDays: 2100, hasReverseSide: true, pendingMinutes: 1700 }],
  ],
  [
    'yanis',
    [
      { type: 'identity', expiresInDays: 900 },
      { type: 'bank', isPdf: true, pendingMinutes: 488 },
    ],
  ],
  ['chloe', [{ type: 'medical', expiresInDays: 730, pendingMinutes: 333 }]],
  ['awa', [{ type: 'driving_licence', expiresInDays: 4000, pendingMinutes: 170 }]],
  ['hugo', [{ type: 'bank', pendingMinutes: 22 }]],
  ['lucas', [{ type: 'identity', expiresInDays: 1200, pendingMinutes: 95 }]],
  ['julien', addRequiredDocuments()],
  [
    'malik',
    addRequiredDocuments(
      { type: 'medical', expiresInDays: 14 },
      { type: 'other', label: 'CACES 3', expiresInDays: 1100 },
    ),
  ],
  ['lea', addRequiredDocuments({ type: 'identity', expiresInDays: 7 })],
  ['nabil', addRequiredDocuments()],
  ['karim', addRequiredDocuments()],
  ['paul', addRequiredDocuments()],
  [
    'marie',
    addRequiredDocuments({
      type: 'other',
      label: 'Habilitation aux bonnes pratiques de fabrication',
      expiresInDays: 400,
    }),
  ],
  ['fatou', addRequiredDocuments()],
];
