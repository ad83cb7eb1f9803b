import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFRawStream,
  type PDFObject,
} from '@cantoo/pdf-lib';

/** A name operand, and the `Do` operator if it follows. */
const NAME_PATTERN = /\/([^\0\t\n\f\r ()<>[\]{}/%]+)(\s+Do\b)?/g;

/** The streams of a page's `Contents` or of a Type 3 font's `CharProcs`. */
export function listStreams(container: PDFObject | undefined): PDFRawStream[] {
  if (container instanceof PDFArray)
    return container.asArray().flatMap((_element, index) => listStreams(container.lookup(index)));
  if (container instanceof PDFDict)
    return container.keys().flatMap((key) => listStreams(container.lookup(key)));
  return container instanceof PDFRawStream ? [container] : [];
}

/**
 * Returns the entries of `resources` that `streams` name. Many generators give all pages one
 * dictionary, which lists the images and forms of every worker.
 */
export function selectUsedResources(resources: PDFDict, streams: PDFRawStream[]): PDFDict {
  const operators = streams
    .map((stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1'))
    .join('\n');
  const usedNames = new Set<PDFName>();
  const drawnNames = new Set<PDFName>();
  for (const [, name = '', drawOperator] of operators.matchAll(NAME_PATTERN)) {
    (drawOperator ? drawnNames : usedNames).add(PDFName.of(name));
  }

  const usedResources = PDFDict.withContext(resources.context);
  for (const category of resources.keys()) {
    const entries = resources.lookup(category);
    if (!(entries instanceof PDFDict)) continue;
    const usedEntries = PDFDict.withContext(resources.context);
    for (const name of category === PDFName.XObject ? drawnNames : usedNames) {
      const entry = entries.get(name);
      if (entry) usedEntries.set(name, entry);
    }
    usedResources.set(category, usedEntries);
  }
  return usedResources;
}
