import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';

const [PAGE_WIDTH_POINTS] = PageSizes.A4;

/** Builds a PDF with one page for each JPEG, as wide as A4 and in the image's proportions. */
export async function mergeImages(jpegs: Buffer[]): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  for (const jpeg of jpegs) {
    // pdf-lib reads from the start of the underlying ArrayBuffer, which small Buffers share.
    const image = await pdf.embedJpg(new Uint8Array(jpeg));
    const size = image.scale(PAGE_WIDTH_POINTS / image.width);
    pdf.addPage([size.width, size.height]).drawImage(image, size);
  }
  return Buffer.from(await pdf.save());
}
