import type { FilePurpose } from '@relais/contracts';

import { useServices } from '../../runtime/use-services';
import type { LocalFile } from '../../services/file-services';
import { exportPages, pickPages, type ImportSource } from './captured-pages';

/**
 * Returns a function that opens a picker and resolves with files ready to upload: images
 * compressed, others unchanged, none if the user cancels. Call it from ImportSourceSheet's
 * `onSelect`, which shows its errors.
 */
export function useFileImport(
  purpose: FilePurpose,
): (source: ImportSource, maxCount?: number) => Promise<LocalFile[]> {
  const services = useServices();
  return async (source, maxCount = 1) =>
    exportPages(services, await pickPages(services, purpose, source, maxCount));
}
