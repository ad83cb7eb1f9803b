import { useApiQuery } from '../../api';

/** Keeps My file in the cache, so a worker who never opened it can still capture offline. */
export function useDocumentsPrefetch(): void {
  useApiQuery('listDocuments');
}
