// In French in both languages, since they are printed on the CV. The most common come first.

export const QUALIFICATION_SUGGESTIONS = [
  'CACES R489 cat. 3',
  'SST',
  'CACES R489 cat. 5',
  'HACCP',
  'Habilitation électrique',
  'FIMO / FCO',
  'CACES R489 cat. 1A',
  'CACES R489 cat. 1B',
  'CACES R486 (nacelle)',
  'CACES R482 (engins de chantier)',
  'CACES R484 (pont roulant)',
  'CACES R485 (gerbeur)',
  'Travail en hauteur',
  'ADR',
  'AIPR',
  'PASI BTP',
  'SSIAP 1',
  'AFGSU 2',
];

export const LANGUAGE_SUGGESTIONS = [
  'Français',
  'Anglais',
  'Arabe',
  'Espagnol',
  'Portugais',
  'Allemand',
  'Italien',
  'Turc',
  'Roumain',
  'Polonais',
  'Ukrainien',
  'Langue des signes française',
];
