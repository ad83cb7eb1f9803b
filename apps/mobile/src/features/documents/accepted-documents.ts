import type { DocumentType, Localized } from '@relais/contracts';

/** What a worker may send for each type. */
export const ACCEPTED_DOCUMENTS: Record<DocumentType, Localized<string>[]> = {
  identity: [
    { fr: 'Carte d’identité, recto et verso', en: 'Identity card, both sides' },
    { fr: 'Passeport, page avec votre photo', en: 'Passport, the page with your photo' },
    { fr: 'Titre de séjour, recto et verso', en: 'Residence permit, both sides' },
  ],
  address: [
    {
      fr: 'Facture d’énergie, d’eau ou d’internet de moins de 3 mois',
      en: 'Energy, water or internet bill under 3 months old',
    },
    { fr: 'Quittance de loyer de moins de 3 mois', en: 'Rent receipt under 3 months old' },
    {
      fr: 'Attestation signée par la personne qui vous héberge',
      en: 'Statement signed by the person who hosts you',
    },
  ],
  bank: [
    {
      fr: 'RIB d’un compte à votre nom, avec IBAN et BIC',
      en: 'Details of an account in your own name, with IBAN and BIC',
    },
    {
      fr: 'Le PDF de votre application bancaire convient',
      en: 'The PDF from your banking app is fine',
    },
  ],
  health_card: [
    { fr: 'Carte Vitale, côté photo', en: 'Carte Vitale, photo side' },
    {
      fr: 'Attestation de droits, disponible sur votre compte ameli',
      en: '“Attestation de droits”, available in your ameli account',
    },
  ],
  medical: [
    {
      fr: 'Attestation de suivi ou avis d’aptitude de la médecine du travail',
      en: 'Occupational health certificate or fitness notice',
    },
    { fr: 'Convocation à une visite médicale', en: 'Appointment notice for a medical examination' },
  ],
  driving_licence: [
    { fr: 'Permis de conduire, recto et verso', en: 'Driving licence, both sides' },
    { fr: 'Certificat d’examen du permis de conduire', en: 'Driving test pass certificate' },
  ],
  other: [
    {
      fr: 'CACES, habilitation ou carte professionnelle',
      en: 'CACES, authorisation or professional card',
    },
    { fr: 'Diplôme ou attestation de formation', en: 'Diploma or training certificate' },
  ],
};
