import {
  isPlausibleHourlyPay,
  isPlausibleWeeklyDuration,
  parseAmountCents,
  parseWeeklyMinutes,
  type OfferFields,
  type Sector,
} from '@relais/contracts';

const FULL_TIME_WEEKLY_MINUTES = 35 * 60;
const WEEKS_PER_YEAR = 52;
const PAY_PATTERN = /^(horaire|mensuel|annuel) de (.+?) euros(?: à (.+?) euros)?/;

/** A longer prefix comes before the shorter one that contains it. */
const SECTORS_BY_ROME_PREFIX: [prefix: string, Sector][] = [
  ['A', 'agriculture'],
  ['B', 'arts_media'],
  ['C', 'finance'],
  ['D', 'retail'],
  ['E', 'arts_media'],
  ['F', 'construction'],
  ['G', 'hospitality'],
  ['H', 'industry'],
  ['I', 'maintenance'],
  ['J', 'healthcare'],
  ['K', 'personal_services'],
  ['L', 'arts_media'],
  ['M18', 'information_technology'],
  ['M', 'office'],
  ['N1', 'logistics'],
  ['N', 'transport'],
];

export function findRomeSector(romeCode: string): Sector | undefined {
  return SECTORS_BY_ROME_PREFIX.find(([prefix]) => romeCode.toUpperCase().startsWith(prefix))?.[1];
}

/** Reads `35H/semaine`, `Temps partiel - 17H30/semaine` or `39 H Travail en journée`. */
function parseDurationLabel(label: string): number | undefined {
  const weeklyMinutes = parseWeeklyMinutes(/\d+([.,]\d+)? ?h(\d\d)?/i.exec(label)?.[0] ?? '');
  return weeklyMinutes && isPlausibleWeeklyDuration(weeklyMinutes) ? weeklyMinutes : undefined;
}

/** Reads `Mensuel de 2000,00 Euros à 2200,00 Euros` as hourly rates; empty if one is implausible. */
function parseHourlyRates(label: string, weeklyMinutes = NaN): number[] {
  const [, period = '', ...amounts] = PAY_PATTERN.exec(label.toLowerCase()) ?? [];
  const yearlyHours = (weeklyMinutes / 60) * WEEKS_PER_YEAR;
  const periodHours = { annuel: yearlyHours, mensuel: yearlyHours / 12 }[period] ?? 1;
  const ratesCents = amounts
    .filter(Boolean)
    .map((amount) => Math.round((parseAmountCents(amount) ?? NaN) / periodHours));
  return ratesCents.every(isPlausibleHourlyPay)
    ? ratesCents.toSorted((left, right) => left - right)
    : [];
}

/** Without stated hours, monthly and yearly pay assume 35 hours, unless the job is part-time. */
export function parseTerms(
  payLabel: string,
  durationLabel: string,
): Pick<OfferFields, 'payMinCents' | 'payMaxCents' | 'weeklyMinutes'> {
  const weeklyMinutes = parseDurationLabel(durationLabel);
  const assumedMinutes = /partiel/i.test(durationLabel) ? undefined : FULL_TIME_WEEKLY_MINUTES;
  const [payMinCents, payMaxCents] = parseHourlyRates(payLabel, weeklyMinutes ?? assumedMinutes);
  return { payMinCents, payMaxCents, weeklyMinutes };
}
