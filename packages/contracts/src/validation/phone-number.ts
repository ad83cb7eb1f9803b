import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';

// Overseas numbers are dialled with ten digits like mainland ones but have their own country code.
// 06 39 98 is excluded from Mayotte: it is the mainland block reserved for fiction.
const OVERSEAS_PREFIXES: [RegExp, CountryCode][] = [
  [/^0(262|263|692|693)/, 'RE'],
  [/^0(269|639(?!98))/, 'YT'],
  [/^0(590|690|691)/, 'GP'],
  [/^0(594|694)/, 'GF'],
  [/^0(596|696|697)/, 'MQ'],
];

/** Returns the E.164 form of a typed phone number, or undefined when it is invalid. */
export function parsePhoneNumber(input: string): string | undefined {
  // Contact apps wrap a copied number in invisible direction marks (category Cf).
  const compactInput = input.replace(/[\s./\-\u2011\p{Cf}]/gu, '');
  const defaultCountry =
    OVERSEAS_PREFIXES.find(([prefix]) => prefix.test(compactInput))?.[1] ?? 'FR';
  const phoneNumber = parsePhoneNumberFromString(compactInput, { defaultCountry, extract: false });
  return phoneNumber?.isValid() ? phoneNumber.number : undefined;
}
