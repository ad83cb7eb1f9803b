import { setImmediate } from 'node:timers/promises';

import { openPdf } from '../../files/open-pdf';
import { buildTextLayout, type TextLayout } from './text-layout';

export async function countPdfPages(content: Buffer): Promise<number> {
  const { numPages, loadingTask } = await openPdf(content);
  await loadingTask.destroy();
  return numPages;
}

export async function* readPageLayouts(content: Buffer): AsyncGenerator<TextLayout> {
  const pdf = await openPdf(content);
  try {
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      // A damaged page has no text, like a scan, and does not hold back the other pages.
      const textContent = await pdf
        .getPage(pageNumber)
        .then((page) => page.getTextContent())
        .catch(() => undefined);
      yield buildTextLayout(textContent?.items.filter((item) => 'str' in item) ?? []);
      // PDF.js only awaits microtasks, which would keep requests waiting until the last page.
      await setImmediate();
    }
  } finally {
    await pdf.loadingTask.destroy();
  }
}
