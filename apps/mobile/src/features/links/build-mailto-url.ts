/** Encoded, so that `?` or `&` in an address adds no header to the email. */
export function buildMailtoUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
