/** `Logivane · Saint-Priest`. An offer can lack its client, and an assignment its city. */
export function formatWorkplace({
  clientName,
  city,
}: {
  clientName: string | null;
  city: string | null;
}): string {
  return [clientName, city].filter(Boolean).join(' · ');
}
