import type { DocumentType } from '@relais/contracts';

export interface SpecimenContent {
  format: 'card' | 'page';
  color: string;
  issuer: string;
  title: string;
  fields: [label: string, value: string][];
}

/** Every issuer and number is fictional. */
export const SPECIMEN_CONTENTS: Record<DocumentType, SpecimenContent> = {
  identity: {
    format: 'card',
    color: '#24527A',
    issuer: 'Préfecture',
    title: 'Carte d’identité',
    fields: [['N° du document', 'X4RT00000']],
  },
  address: {
    format: 'page',
    color: '#D9622F',
    issuer: 'Voltaline',
    title: 'Facture d’électricité',
    fields: [
      ['Adresse', '18 rue des Tanneurs'],
      ['Abonnement', '15,20 €'],
      ['Consommation', '53,20 €'],
      ['Total TTC', '68,40 €'],
    ],
  },
  bank: {
    format: 'page',
    color: '#0D5C63',
    issuer: 'Banque des Deux Rives',
    title: 'Relevé d’identité bancaire',
    fields: [
      ['IBAN', 'FR00 0000 0000 0000 0000'],
      ['BIC', 'DEMOFRPP'],
      ['Domiciliation', 'Lyon Guillotière'],
    ],
  },
  health_card: {
    format: 'card',
    color: '#2E8B4F',
    issuer: 'Assurance maladie',
    title: 'Carte d’assurance maladie',
    fields: [['N° d’assuré', '0 00 00 00 000 000 00']],
  },
  medical: {
    format: 'page',
    color: '#1D539B',
    issuer: 'Prévalys Santé au travail',
    title: 'Attestation de suivi',
    fields: [
      ['Visite', 'Information et prévention'],
      ['Centre', 'Lyon Est'],
    ],
  },
  driving_licence: {
    format: 'card',
    color: '#B5486B',
    issuer: 'Préfecture',
    title: 'Permis de conduire',
    fields: [['Catégories', 'AM, B1, B']],
  },
  other: {
    format: 'page',
    color: '#7A4E00',
    issuer: 'Formalev',
    title: 'Certificat de conduite',
    fields: [['Catégorie', 'Chariots élévateurs, 3']],
  },
};
