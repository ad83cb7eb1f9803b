import { PDFDocument, PDFName, StandardFonts } from '@cantoo/pdf-lib';
import { extractText } from 'unpdf';
import { expect, it } from 'vitest';

import { createPdf, dumpPdfObjects } from '../../../../test/fixtures';
import { extractPages, loadSplittablePdf } from './extract-pages';

const PAGE_TEXTS = ['OWN SALARY', 'OTHER SALARY'];

async function loadTwoPagePdf() {
  return PDFDocument.load(await createPdf({ pageTexts: PAGE_TEXTS }));
}

async function extractFirstPage(pdf) {
  return extractPages(await loadSplittablePdf(Buffer.from(await pdf.save())), 1, 1);
}

/** Each page draws its own form; pages and forms all use one resource dictionary. */
async function createSharedResourcesPdf() {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const resourcesRef = context.nextRef();
  const forms = {};
  for (const [index, text] of PAGE_TEXTS.entries()) {
    const dictionary = { Subtype: 'Form', BBox: [0, 0, 500, 800], Resources: resourcesRef };
    forms[`Form${index}`] = context.register(
      context.flateStream(`BT /F1 12 Tf 50 700 Td (${text}) Tj ET`, dictionary),
    );
    const { node } = pdf.addPage();
    node.set(PDFName.Contents, context.register(context.flateStream(`/Form${index} Do`)));
    node.set(PDFName.Resources, resourcesRef);
  }
  context.assign(resourcesRef, context.obj({ Font: { F1: font.ref }, XObject: forms }));
  return pdf;
}

it('keeps the text that the page draws through shared resources', async () => {
  const content = await extractFirstPage(await createSharedResourcesPdf());

  expect((await extractText(new Uint8Array(content))).text).toEqual(['OWN SALARY']);
});

it('leaves out the shared resources of other pages', async () => {
  const objects = await dumpPdfObjects(await extractFirstPage(await createSharedResourcesPdf()));

  expect(objects.match(/\w+ SALARY/g)).toEqual(['OWN SALARY']);
});

it('leaves out a page that a link points to', async () => {
  const pdf = await loadTwoPagePdf();
  const link = pdf.context.obj({
    Subtype: 'Link',
    Rect: [0, 0, 9, 9],
    Dest: [pdf.getPage(1).ref, 'Fit'],
  });
  pdf.getPage(0).node.addAnnot(pdf.context.register(link));

  const objects = await dumpPdfObjects(await extractFirstPage(pdf));

  expect(objects.match(/\w+ SALARY/g)).toEqual(['OWN SALARY']);
});

it("keeps the page's form field and leaves out its sibling on another page", async () => {
  const pdf = await loadTwoPagePdf();
  for (const [index, text] of ['OWN IBAN', 'OTHER IBAN'].entries()) {
    const field = pdf.getForm().createTextField(`iban.${index}`);
    field.setText(text);
    field.addToPage(pdf.getPage(index));
  }

  const objects = await dumpPdfObjects(await extractFirstPage(pdf));

  expect(objects.match(/\w+ IBAN/g)).toEqual(['OWN IBAN']);
});

it("leaves out the document's attachments and metadata", async () => {
  const pdf = await loadTwoPagePdf();
  pdf.setTitle('EVERY SALARY');
  await pdf.attach(Buffer.from('ATTACHED SALARY'), 'dsn.txt');

  const objects = await dumpPdfObjects(await extractFirstPage(pdf));

  expect(objects.match(/\w+ SALARY/g)).toEqual(['OWN SALARY']);
});

it('splits a file that has an owner password', async () => {
  const pdf = await loadTwoPagePdf();
  pdf.encrypt({ ownerPassword: 'payroll', userPassword: '' });

  const content = await extractFirstPage(pdf);

  expect((await extractText(new Uint8Array(content))).text).toEqual(['OWN SALARY']);
});

it('refuses pages that are two crops of one sheet', async () => {
  const pdf = await loadTwoPagePdf();
  const [firstPage, secondPage] = pdf.getPages();
  secondPage.node.set(PDFName.Contents, firstPage.node.get(PDFName.Contents));
  firstPage.setCropBox(0, 421, 595, 421);
  secondPage.setCropBox(0, 0, 595, 421);

  await expect(extractFirstPage(pdf)).rejects.toThrow('Page 2 is another crop');
});
