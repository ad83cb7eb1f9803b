/** Compares `major.minor.patch` versions numerically. */
export function isVersionSupported(version: string, minimumVersion: string): boolean {
  const minimumParts = minimumVersion.split('.').map(Number);
  const differences = version
    .split('.')
    .map((part, index) => Number.parseInt(part) - (minimumParts[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) >= 0;
}
