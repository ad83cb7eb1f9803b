import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatFullName(person: { firstName: string; lastName: string }): string {
  return `${person.firstName} ${person.lastName}`;
}

/** Formats an E.164 number: national format for mainland France, international otherwise. */
export function formatPhoneNumber(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.countryCallingCode === '33'
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
