import type { Sector } from '@relais/contracts';

import type { DemoBranchKey } from './demo-branches';

/** Invented companies. */
export const DEMO_CLIENT_NAMES: Record<Sector, string[]> = {
  logistics: ['Logivane', 'Stockaria', 'Entrepôts Belmure'],
  industry: ['Polymeria Est', 'Ateliers Valdor', 'Novaxium'],
  construction: ['Bâtiroche', 'Chantiers Delorme', 'Solidéa Construction'],
  hospitality: ['Hôtel des Trois Tilleuls', 'Maison Bellecombe', 'Le Relais d’Aubance'],
  transport: ['Transports Maréval', 'Rapidéo', 'Routes & Rives'],
  retail: ['Halles Primavert', 'Comptoir Jolival', 'Marché Clairval'],
  healthcare: ['Résidence Les Aubépins', 'Clinique du Val Serein'],
  office: ['Cabinet Orsiane', 'Voltaline', 'Groupe Méridiel'],
  maintenance: ['Mécavance', 'Technirel Services'],
  personal_services: ['Douce Heure', 'Présence & Logis'],
  agriculture: ['Pépinières Vertige', 'Jardins de Sauvel'],
  information_technology: ['Numérive', 'Octalys'],
  finance: ['Mutuelle Prévalys', 'Assurances Cordial'],
  arts_media: ['Studio Papier Bleu', 'Scènes & Salons'],
};

export const DEMO_CITIES: Record<DemoBranchKey, string[]> = {
  lyon: [
    'Saint-Priest',
    'Vénissieux',
    'Villeurbanne',
    'Lyon',
    'Corbas',
    'Bron',
    'Écully',
    'Lyon',
    'Meyzieu',
    'Caluire-et-Cuire',
    'Genas',
    'Vaulx-en-Velin',
    'Dardilly',
    'Chassieu',
    'Mions',
    'Saint-Quentin-Fallavier',
    'Villefranche-sur-Saône',
  ],
  paris: ['Paris', 'Montreuil', 'Rungis', 'Nanterre', 'Gennevilliers', 'Créteil'],
  marseille: ['Marseille', 'Aubagne', 'Vitrolles', 'Marignane', 'Aix-en-Provence'],
  lille: ['Lille', 'Roubaix', 'Lesquin', 'Tourcoing', 'Seclin'],
  nantes: ['Nantes', 'Saint-Herblain', 'Carquefou', 'Rezé', 'Orvault'],
};
