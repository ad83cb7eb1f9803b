import {
  capitalizeText,
  DRIVING_LICENCES,
  formatCvDate,
  formatCvDateRange,
  LANGUAGE_LEVEL_LABELS,
  type CvContent,
  type CvEducation,
  type CvExperience,
} from '@relais/contracts';

import type { TextStyleName } from './text-styles';

/** Sorts after every CV date. */
const ONGOING_END_DATE = '9999';

/** A paragraph without text is not drawn. */
export type Paragraph = [styleName: TextStyleName, text: string | undefined];

interface CvRow {
  /** The left column: dates or a category. */
  label: string;
  paragraphs: Paragraph[];
}

export interface CvSection {
  heading: string;
  rows: CvRow[];
}

function buildExperienceRows(experiences: CvExperience[]): CvRow[] {
  const getSortKey = ({ startDate, endDate = ONGOING_END_DATE }: CvExperience): string =>
    `${endDate} ${startDate}`;
  return experiences
    .toSorted((left, right) => getSortKey(right).localeCompare(getSortKey(left)))
    .map((experience) => ({
      label: capitalizeText(formatCvDateRange('fr', experience)),
      paragraphs: [
        ['title', experience.jobTitle],
        ['secondary', [experience.employer, experience.city].filter(Boolean).join(', ')],
        ['body', experience.description],
      ],
    }));
}

function buildEducationRows(educations: CvEducation[]): CvRow[] {
  return educations
    .toSorted((left, right) => (right.endDate ?? '').localeCompare(left.endDate ?? ''))
    .map(({ title, school, endDate }) => ({
      label: endDate ? capitalizeText(formatCvDate('fr', endDate)) : '',
      paragraphs: [
        ['title', title],
        ['secondary', school],
      ],
    }));
}

function buildSkillRows({ qualifications, licences, hasVehicle, languages }: CvContent): CvRow[] {
  const licenceNames = DRIVING_LICENCES.filter((licence) => licences.includes(licence)).join(', ');
  const linesByLabel = {
    Qualifications: qualifications.map(({ name }) => name),
    Mobilité: [
      ...(licenceNames ? [`Permis ${licenceNames}`] : []),
      ...(hasVehicle ? ['Véhicule personnel'] : []),
    ],
    Langues: languages.map(
      ({ name, level }) => `${name} : ${LANGUAGE_LEVEL_LABELS[level].fr.toLowerCase()}`,
    ),
  };
  return Object.entries(linesByLabel)
    .filter(([, lines]) => lines.length > 0)
    .map(([label, lines]) => ({ label, paragraphs: lines.map((line) => ['body', line]) }));
}

/** The sections that have content, each with its most recent row first. */
export function buildSections(content: CvContent): CvSection[] {
  return [
    { heading: 'Expérience professionnelle', rows: buildExperienceRows(content.experiences) },
    { heading: 'Formation', rows: buildEducationRows(content.educations) },
    { heading: 'Compétences', rows: buildSkillRows(content) },
  ].filter(({ rows }) => rows.length > 0);
}
