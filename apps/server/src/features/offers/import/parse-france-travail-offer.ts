import {
  createTextSchema,
  MAX_OFFER_REQUIREMENT_COUNT,
  MAX_OFFER_REQUIREMENT_LENGTH,
  offerFieldsSchema,
  type ContractType,
  type OfferFields,
} from '@relais/contracts';
import { array, object, string, type InferType } from 'yup';

import { UnprocessableError } from '../../../http/errors';
import { validateInput } from '../../../http/validate-input';
import { cleanTitle, convertToLine, convertToPlainText } from './clean-text';
import { findRomeSector, parseTerms } from './parse-terms';

const PARIS_COMMUNE_CODE = '75056';
const CONTRACT_TYPES_BY_CODE: Record<string, ContractType> = {
  MIS: 'temp',
  CDD: 'fixed',
  SAI: 'fixed',
  DDI: 'fixed',
  CDI: 'permanent',
};

const optionalTextSchema = string().nullable();
const labelledSchema = object({ libelle: optionalTextSchema });

/** The fields of the "Offres d'emploi v2" API that the import reads. */
const sourceOfferSchema = object({
  id: createTextSchema(100).required(),
  intitule: string().required(),
  description: string().required(),
  romeCode: createTextSchema(10).required(),
  typeContrat: createTextSchema(10).required(),
  dateCreation: optionalTextSchema,
  lieuTravail: labelledSchema.shape({ commune: optionalTextSchema }),
  entreprise: object({ nom: optionalTextSchema }).nullable(),
  salaire: labelledSchema.nullable(),
  dureeTravailLibelle: optionalTextSchema,
  dureeTravailLibelleConverti: optionalTextSchema,
  experienceLibelle: optionalTextSchema,
  permis: array(labelledSchema).nullable(),
  competences: array(labelledSchema).nullable(),
});
type SourceOffer = InferType<typeof sourceOfferSchema>;

export interface ImportedOffer extends OfferFields {
  externalId: string;
  createdAt: Date;
}

export function rejectOffer(cause: string): never {
  throw new UnprocessableError('validation_failed', cause);
}

function getCommuneCode({ commune, libelle }: SourceOffer['lieuTravail']): string {
  const communeCode = convertToLine(commune);
  if (communeCode) return communeCode.toUpperCase().padStart(5, '0');
  // Department 75 has a single commune.
  if (convertToLine(libelle).startsWith('75 - ')) return PARIS_COMMUNE_CODE;
  return rejectOffer(`lieuTravail "${libelle ?? ''}" has no commune code`);
}

/** `2 An(s)` and `Expérience exigée de 2 An(s)` become sentences with `2 ans`. */
function formatExperience(label: string): string {
  if (/\b0 (An|Mois)/i.test(label)) return 'Débutant accepté';
  return label
    .replace(
      /(\d+) An\(s\)/i,
      (_match, yearCount: string) => `${yearCount} ${Number(yearCount) > 1 ? 'ans' : 'an'}`,
    )
    .replace(' Mois', ' mois')
    .replace(/^(?=\d)/, 'Expérience de ');
}

function listRequirements({ experienceLibelle, permis, competences }: SourceOffer): string[] {
  return [
    formatExperience(convertToLine(experienceLibelle)),
    ...(permis ?? []).map(({ libelle }) => `Permis ${convertToLine(libelle)}`),
    ...(competences ?? []).map(({ libelle }) => convertToLine(libelle)),
  ]
    .filter(
      (requirement) => requirement !== '' && requirement.length <= MAX_OFFER_REQUIREMENT_LENGTH,
    )
    .slice(0, MAX_OFFER_REQUIREMENT_COUNT);
}

/** Throws an HttpError whose message is the cause when the offer cannot be imported. */
export function parseFranceTravailOffer(input: unknown, currentTime: Date): ImportedOffer {
  const source = validateInput(sourceOfferSchema, input);
  const fields = validateInput(offerFieldsSchema, {
    title: cleanTitle(source.intitule),
    clientName: convertToLine(source.entreprise?.nom),
    description: convertToPlainText(source.description),
    requirements: listRequirements(source),
    contractType:
      CONTRACT_TYPES_BY_CODE[source.typeContrat.toUpperCase()] ??
      rejectOffer(
        `typeContrat ${source.typeContrat} is not one of ${Object.keys(CONTRACT_TYPES_BY_CODE).join(', ')}`,
      ),
    sector:
      findRomeSector(source.romeCode) ??
      rejectOffer(`romeCode ${source.romeCode} matches no sector`),
    communeCode: getCommuneCode(source.lieuTravail),
    ...parseTerms(
      convertToLine(source.salaire?.libelle),
      convertToLine([source.dureeTravailLibelle, source.dureeTravailLibelleConverti].join(' ')),
    ),
  });
  const publishedAt = new Date(convertToLine(source.dateCreation));
  // The comparison is also false for a missing or invalid date.
  return {
    ...fields,
    externalId: source.id,
    createdAt: publishedAt < currentTime ? publishedAt : currentTime,
  };
}
