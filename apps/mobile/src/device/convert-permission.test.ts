import { expect, it } from 'vitest';

import { convertPermission } from './convert-permission';

it.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])(
  'converts granted $granted and canAskAgain $canAskAgain to $expected',
  ({ expected, ...response }) => {
    expect(convertPermission(response)).toBe(expected);
  },
);
