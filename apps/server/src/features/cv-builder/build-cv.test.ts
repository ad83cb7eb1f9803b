import { randomUUID } from 'node:crypto';

import { isPrintableText } from '@relais/contracts';
import * as fontkit from 'fontkit';
import { getDocumentProxy } from 'unpdf';
import { expect, it } from 'vitest';

import {
  buildCvContent,
  buildCvExperience,
  createCandidate,
  createCv,
  downloadFile,
  readCurrentCvPages,
  submitCvForm,
} from '../../../test/fixtures';
import { FONT_WEIGHTS, readFontFile } from './pdf/text-styles';

it('makes the PDF the current CV', async () => {
  const candidate = await createCandidate();
  await createCv(candidate, { fileName: 'old.pdf' });

  await submitCvForm(candidate);

  const { items } = await candidate.client.listCvs();
  expect(items.map(({ file }) => file.fileName)).toEqual(['CV_Inès_Benali.pdf', 'old.pdf']);
});

it('creates one version for a repeated request', async () => {
  const candidate = await createCandidate();
  const id = randomUUID();

  await Promise.all([submitCvForm(candidate, { id }), submitCvForm(candidate, { id })]);

  expect((await candidate.client.listCvs()).items).toHaveLength(1);
});

it('keeps the last submitted content for editing', async () => {
  const candidate = await createCandidate();
  await submitCvForm(candidate);
  await submitCvForm(candidate, { headline: 'Cheffe d’équipe' });

  const { content } = await candidate.client.getCvDraft();

  expect(content).toEqual(buildCvContent({ headline: 'Cheffe d’équipe' }));
});

it('prints every section in French for an English-speaking user', async () => {
  const candidate = await createCandidate({ locale: 'en', email: 'ines@example.com' });

  await submitCvForm(candidate);

  const [text] = await readCurrentCvPages(candidate);
  expect(text.split('\n')).toEqual([
    'Inès Benali',
    'Cariste',
    '06 12 34 56 78 · ines@example.com · Lyon',
    'Expérience professionnelle',
    'Mars 2024 – juin 2025 Magasinière',
    'Logivane',
    'Formation',
    '2022 Bac pro Logistique',
    'Lycée Ampère',
    'Compétences',
    'Qualifications CACES R489 cat. 3',
    'Mobilité Permis B',
    'Véhicule personnel',
    'Langues Anglais : courant',
  ]);
});

it.each(['NFC', 'NFD'])('prints Vietnamese, Turkish and Polish names typed in %s', async (form) => {
  const candidate = await createCandidate();

  await submitCvForm(candidate, { fullName: 'Łukasz Şahin Nguyễn'.normalize(form) });

  expect((await readCurrentCvPages(candidate))[0]).toContain('Łukasz Şahin Nguyễn');
});

it('names each field that has a character missing from the font', async () => {
  const fields = { fullName: '王芳', experiences: [buildCvExperience({ description: 'Tri 📦' })] };

  await expect(submitCvForm(await createCandidate(), fields)).rejects.toMatchObject({
    fieldErrors: [
      { path: 'fullName', code: 'unprintable_character' },
      { path: 'experiences[0].description', code: 'unprintable_character' },
    ],
  });
});

it.each(FONT_WEIGHTS)('has a glyph in font %s for every accepted character', async (weight) => {
  const font = fontkit.create(await readFontFile(weight));
  const characters = Array.from({ length: 0x10000 }, (_value, code) => String.fromCharCode(code));

  const missingCharacters = characters.filter(
    (character) =>
      character !== '\n' &&
      isPrintableText(character) &&
      !font.hasGlyphForCodePoint(character.charCodeAt(0)),
  );

  expect(missingCharacters).toEqual([]);
});

it('continues on more pages without losing an experience', async () => {
  const candidate = await createCandidate();
  const experience = buildCvExperience({ description: 'Préparation des commandes. '.repeat(18) });

  await submitCvForm(candidate, { experiences: Array(15).fill(experience) });

  const pages = await readCurrentCvPages(candidate);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.join().match(/Magasinière/g)).toHaveLength(15);
});

it('keeps a word longer than a line inside the page', async () => {
  const candidate = await createCandidate();

  const { file } = await submitCvForm(candidate, { headline: 'W'.repeat(160) });

  const pdf = await getDocumentProxy(new Uint8Array(await downloadFile(candidate, file.id)));
  const page = await pdf.getPage(1);
  const { items } = await page.getTextContent();
  const rightEdges = items.map(({ transform, width }) => transform[4] + width);
  expect(Math.max(...rightEdges)).toBeLessThan(page.view[2]);
});
