import { PDFDocument } from '@cantoo/pdf-lib';
import type { CvContent } from '@relais/contracts';

import { buildSections } from './build-sections';
import { CvWriter } from './cv-writer';
import { createTextStyles } from './text-styles';

/** An A4 CV in French. `content` has passed cvContentSchema, so the font has all its characters. */
export async function renderCvPdf(content: CvContent, contactDetails: string[]): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(`CV – ${content.fullName}`);
  pdf.setAuthor(content.fullName);
  pdf.setLanguage('fr-FR');

  const writer = new CvWriter(pdf, await createTextStyles(pdf));
  writer.drawHeader([
    ['name', content.fullName],
    ['headline', content.headline],
    ['contact', contactDetails.join('    ·    ')],
  ]);
  for (const section of buildSections(content)) writer.drawSection(section);
  if (pdf.getPageCount() > 1) writer.drawPageNumbers();
  return Buffer.from(await pdf.save());
}
