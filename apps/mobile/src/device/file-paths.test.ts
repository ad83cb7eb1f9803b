import { describe, expect, it } from 'vitest';

import { convertToPdfSource, getUnusedFileName } from './file-paths';

describe('getUnusedFileName', () => {
  it('keeps an unused name', () => {
    expect(getUnusedFileName('cv.pdf', ['paie.pdf'])).toBe('cv.pdf');
  });

  it('inserts the first unused number before the extension', () => {
    expect(getUnusedFileName('cv.v1.pdf', ['cv.v1.pdf', 'cv.v1 (2).pdf'])).toBe('cv.v1 (3).pdf');
  });

  it('appends the number to a name without an extension', () => {
    expect(getUnusedFileName('export', ['export'])).toBe('export (2)');
  });

  it('matches a name that differs in case and Unicode normalization', () => {
    expect(getUnusedFileName('Août.pdf', ['août.pdf'.normalize('NFD')])).toBe('Août (2).pdf');
  });
});

describe('convertToPdfSource', () => {
  const uri = 'file:///files/Paie%20ao%C3%BBt.pdf';

  it('decodes the URI on Android', () => {
    expect(convertToPdfSource(uri, 'android')).toBe('file:///files/Paie août.pdf');
  });

  it('keeps the URI encoded on iOS', () => {
    expect(convertToPdfSource(uri, 'ios')).toBe(uri);
  });
});
