import { getDocumentProxy } from 'unpdf';

export function openPdf(content: Buffer): ReturnType<typeof getDocumentProxy> {
  // PDF.js detaches the array that it receives, so it gets a copy.
  return getDocumentProxy(new Uint8Array(content), { verbosity: 0 });
}
