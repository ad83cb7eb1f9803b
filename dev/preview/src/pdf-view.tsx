import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { getDocument } from 'unpdf/pdfjs';

import { SHADOWS } from '../../../apps/mobile/src/design-system';
import type { PdfViewProps } from '../../../apps/mobile/src/services/file-services';
import { readBlob } from './file-store';

/** Headless Chromium has no PDF viewer, so PDF.js draws each page. */
async function renderPageImages(uri: string): Promise<string[]> {
  const loadingTask = getDocument({
    data: await (await readBlob(uri)).arrayBuffer(),
    verbosity: 0,
  });
  const pdf = await loadingTask.promise;
  const imageUrls: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 2 });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    await page.render({ canvas, viewport }).promise;
    imageUrls.push(canvas.toDataURL());
  }
  await loadingTask.destroy();
  return imageUrls;
}

export function PreviewPdfView({ uri, onError }: PdfViewProps): ReactElement {
  const {
    data: imageUrls,
    isPending,
    isError,
  } = useQuery({
    queryKey: ['pdfPageImages', uri],
    queryFn: () => renderPageImages(uri),
    staleTime: 'static',
    networkMode: 'always',
    gcTime: 0,
  });
  useEffect(() => {
    if (isError) onError();
  }, [isError, onError]);

  return (
    <div
      tabIndex={0}
      aria-busy={isPending}
      style={{ flex: '1 1 0', overflowY: 'auto', padding: 12, textAlign: 'center' }}
    >
      {imageUrls?.map((imageUrl, index) => (
        <img
          key={index}
          src={imageUrl}
          alt={`PDF, page ${index + 1}`}
          style={{ width: '100%', maxWidth: 720, marginBottom: 8, boxShadow: SHADOWS.page }}
        />
      ))}
    </div>
  );
}
