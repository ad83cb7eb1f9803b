import type { Localized } from '../../locale';

export const REQUIRED_DOCUMENT_TYPES = [
  'identity',
  'address',
  'bank',
  'health_card',
  'medical',
] as const;

export const DOCUMENT_TYPES = [...REQUIRED_DOCUMENT_TYPES, 'driving_licence', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** Shared by the server's notifications and the app's translations. */
export const DOCUMENT_TYPE_NAMES: Localized<Record<DocumentType, string>> = {
  fr: {
    identity: 'Pièce d’identité',
    address: 'Justificatif de domicile',
    bank: 'RIB',
    health_card: 'Carte Vitale',
    medical: 'Visite médicale',
    driving_licence: 'Permis de conduire',
    other: 'Autre document',
  },
  en: {
    identity: 'Proof of identity',
    address: 'Proof of address',
    bank: 'Bank details',
    health_card: 'Health insurance card',
    medical: 'Medical examination',
    driving_licence: 'Driving licence',
    other: 'Other document',
  },
};

export function isRequiredDocumentType(type: DocumentType): boolean {
  return REQUIRED_DOCUMENT_TYPES.some((requiredType) => requiredType === type);
}
