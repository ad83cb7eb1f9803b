/** Returns `fileName`, or else `NAME (2).EXT`, `NAME (3).EXT`… The iOS Files app ignores case. */
export function getUnusedFileName(fileName: string, existingNames: string[]): string {
  const usedNames = new Set(existingNames.map((name) => name.normalize().toLowerCase()));
  let unusedName = fileName;
  for (let copyNumber = 2; usedNames.has(unusedName.normalize().toLowerCase()); copyNumber++) {
    unusedName = fileName.replace(/(\.[^.]+)?$/, ` (${copyNumber})$1`);
  }
  return unusedName;
}

/**
 * react-native-pdf-renderer parses `source` as a URL on iOS. On Android it only removes `file://`,
 * so it finds no file whose name has a percent-encoded space or accent.
 */
export function convertToPdfSource(uri: string, platform: string): string {
  return platform === 'android' ? decodeURIComponent(uri) : uri;
}
