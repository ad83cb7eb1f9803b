const MARKER = String.raw`(?:hf|fh|[hfmw]\s?[/-]\s?[hfmw](?:\s?/\s?(?:nb|[dnx]))?)`;
const GENDER_MARKER_PATTERN = new RegExp(
  String.raw`[\s,–-]*(?:\(\s*${MARKER}\s*\)|(?:^|[\s-])${MARKER}(?=$|[\s",)-]))`,
  'gi',
);

/** Removes `H/F`, `(F/H)`, `(f/m/d)` and their variants. */
export function removeGenderMarkers(title: string): string {
  return title.replace(GENDER_MARKER_PATTERN, '').trim();
}
