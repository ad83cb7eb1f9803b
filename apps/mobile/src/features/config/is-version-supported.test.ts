import { expect, it } from 'vitest';

import { isVersionSupported } from './is-version-supported';

it.each([
  ['1.2.0', '1.2.0', true],
  ['1.10.0', '1.9.3', true],
  ['2.0.0', '1.9.9', true],
  ['1.2.0', '1.2.1', false],
])('version %s with minimum %s gives %s', (version, minimumVersion, expected) => {
  expect(isVersionSupported(version, minimumVersion)).toBe(expected);
});
