import { PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

type StatementRow = [label: string, value: string];

/** Text is limited to Windows-1252, the encoding of the standard PDF fonts. */
export interface Statement {
  issuer: string;
  title: string;
  rows: StatementRow[];
  total: StatementRow;
}

const MARGIN = 56;
const ROW_HEIGHT = 34;
const FONT_SIZE = 13;
const BRAND_COLOR = rgb(0.06, 0.24, 0.2);
const SUBTLE_COLOR = rgb(0.89, 0.93, 0.9);

/** A one-page specimen: a heading, labelled rows and a highlighted total. */
export async function createStatementPdf({
  issuer,
  title,
  rows,
  total,
}: Statement): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage();
  const { width, height } = page.getSize();

  function drawRow([label, value]: StatementRow, y: number): void {
    page.drawText(label, { x: MARGIN + 12, y, size: FONT_SIZE, font: regularFont });
    page.drawText(value, {
      x: width - MARGIN - 12 - boldFont.widthOfTextAtSize(value, FONT_SIZE),
      y,
      size: FONT_SIZE,
      font: boldFont,
    });
    page.drawLine({
      start: { x: MARGIN, y: y - 12 },
      end: { x: width - MARGIN, y: y - 12 },
      color: SUBTLE_COLOR,
    });
  }

  page.drawRectangle({ x: 0, y: height - 90, width, height: 90, color: BRAND_COLOR });
  page.drawText(issuer, {
    x: MARGIN,
    y: height - 54,
    size: 22,
    font: boldFont,
    color: rgb(1, 1, 1),
  });
  page.drawText(title, {
    x: MARGIN,
    y: height - 150,
    size: 22,
    font: boldFont,
    color: BRAND_COLOR,
  });
  const firstRowY = height - 204;
  rows.forEach((row, index) => drawRow(row, firstRowY - index * ROW_HEIGHT));
  const totalY = firstRowY - (rows.length + 0.5) * ROW_HEIGHT;
  page.drawRectangle({
    x: MARGIN,
    y: totalY - 12,
    width: width - 2 * MARGIN,
    height: ROW_HEIGHT,
    color: SUBTLE_COLOR,
  });
  drawRow(total, totalY);
  page.drawText('Spécimen de démonstration, sans valeur légale.', {
    x: MARGIN,
    y: MARGIN,
    size: 10,
    font: regularFont,
  });
  return Buffer.from(await pdf.save());
}
