const GENDER_MARKER_PATTERN =
  /[\s–-]*(?:\(\s*|\s)[hfmw]\s?[/-]\s?[hfmw](?:\s?\/\s?(?:[dx]|nb))?(?:\s*\)|(?=$|[\s",]))/gi;

/** Removes `H/F`, `(F/H)`, `(f/m/d)` and their variants. */
export function removeGenderMarkers(title: string): string {
  return title.replace(GENDER_MARKER_PATTERN, '').trim();
}
