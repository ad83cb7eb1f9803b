import { createHash } from 'node:crypto';

import { PDFDict, PDFDocument, PDFName, PDFRawStream, type PDFPage } from '@cantoo/pdf-lib';

import { IsolatedCopier } from './isolated-copier';
import { listStreams } from './used-resources';

const COPIED_PAGE_KEYS = ['Contents', 'CropBox', 'Group', 'MediaBox', 'Rotate', 'UserUnit'].map(
  (key) => PDFName.of(key),
);

/** Reduces annotations to what they draw: their links and field trees lead to other pages. */
function convertAnnotationsToStamps({ node, ref }: PDFPage): PDFDict[] {
  return (node.Annots()?.asArray() ?? []).flatMap((element) => {
    const annotation = node.context.lookup(element);
    if (!(annotation instanceof PDFDict) || (annotation.get(PDFName.of('P')) ?? ref) !== ref)
      return [];
    const appearances = annotation.lookupMaybe(PDFName.of('AP'), PDFDict);
    if (!(appearances?.lookup(PDFName.of('N')) instanceof PDFRawStream)) return [];
    return node.context.obj({
      Type: 'Annot',
      Subtype: 'Stamp',
      Rect: annotation.get(PDFName.of('Rect')),
      F: annotation.get(PDFName.of('F')),
      AP: { N: appearances.get(PDFName.of('N')) },
    });
  });
}

function copyPage(sourcePage: PDFPage, target: PDFDocument, copier: IsolatedCopier): void {
  const { node } = target.addPage();
  const resources = sourcePage.node.Resources() ?? sourcePage.doc.context.obj({});
  for (const key of COPIED_PAGE_KEYS) {
    const value = sourcePage.node.getInheritableAttribute(key);
    if (value) node.set(key, copier.copyObject(value, resources));
  }
  node.set(
    PDFName.Resources,
    copier.copyResources(resources, listStreams(sourcePage.node.Contents())),
  );
  const stampRefs = convertAnnotationsToStamps(sourcePage).map((stamp) =>
    target.context.register(copier.copyObject(stamp, resources)),
  );
  node.set(PDFName.Annots, target.context.obj(stampRefs));
}

/** Pages that are different crops of one sheet each hold the whole sheet. */
function assertNoSharedSheet(pdf: PDFDocument): void {
  const cropOrigins = new Map<string, string>();
  for (const [pageIndex, page] of pdf.getPages().entries()) {
    const streams = listStreams(page.node.Contents());
    const contentHash = createHash('sha256')
      .update(Buffer.concat(streams.map(({ contents }) => contents)))
      .digest('hex');
    const { x, y } = page.getCropBox();
    const cropOrigin = `${x} ${y}`;
    if ((cropOrigins.get(contentHash) ?? cropOrigin) !== cropOrigin) {
      throw new Error(`Page ${pageIndex + 1} is another crop of the content of an earlier page`);
    }
    cropOrigins.set(contentHash, cropOrigin);
  }
}

/** Throws when the pages cannot be separated from each other. */
export async function loadSplittablePdf(content: Buffer): Promise<PDFDocument> {
  // The empty password opens a file that has only an owner password.
  const pdf = await PDFDocument.load(content, { password: '', updateMetadata: false });
  assertNoSharedSheet(pdf);
  return pdf;
}

/** Returns a PDF of consecutive pages that holds no object of the source's other pages. */
export async function extractPages(
  source: PDFDocument,
  firstPageNumber: number,
  pageCount: number,
): Promise<Buffer> {
  const target = await PDFDocument.create({ updateMetadata: false });
  const copier = new IsolatedCopier(source.context, target.context);
  for (let offset = 0; offset < pageCount; offset++) {
    copyPage(source.getPage(firstPageNumber - 1 + offset), target, copier);
  }
  return Buffer.from(await target.save());
}
