import { describe, expect, it } from 'vitest';

import { applyNonBreakingSpaces } from '../locale';
import { formatDate } from './date-formats';
import { formatDuration, formatFileSize, formatMoney } from './number-formats';

describe('formatMoney', () => {
  it('uses non-breaking spaces in French', () => {
    expect(formatMoney('fr', 132_787)).toBe('1\u00a0327,87\u00a0€');
  });

  it('puts the euro sign first in English', () => {
    expect(formatMoney('en', 132_787)).toBe('€1,327.87');
  });
});

describe('formatDuration', () => {
  it.each([
    [1710, '28\u00a0h\u00a030'],
    [2100, '35\u00a0h'],
    [45, '45\u00a0min'],
    [0, '0\u00a0h'],
  ])('formats %i minutes as %s', (durationMinutes, expected) => {
    expect(formatDuration('fr', durationMinutes)).toBe(expected);
  });
});

describe('formatFileSize', () => {
  it('switches to megabytes from 1,000 kilobytes', () => {
    expect(formatFileSize('fr', 1_258_291)).toBe('1,2\u00a0Mo');
  });
});

describe('formatDate', () => {
  it('writes the first day of a French month as 1er', () => {
    expect(formatDate('fr', '2027-02-01', 'dayMonthLong')).toBe('1er\u00a0février');
  });
});

describe('applyNonBreakingSpaces', () => {
  it('attaches a question mark to the previous word', () => {
    expect(applyNonBreakingSpaces('Que cherchez-vous ?')).toBe('Que cherchez-vous\u00a0?');
  });

  it('ignores a word that starts like a unit', () => {
    expect(applyNonBreakingSpaces('Un hébergeur, des heures')).toBe('Un hébergeur, des heures');
  });
});
