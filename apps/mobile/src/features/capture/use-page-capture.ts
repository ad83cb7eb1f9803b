import { MAX_DOCUMENT_PAGE_COUNT, type FilePurpose } from '@relais/contracts';
import { useState } from 'react';

import { useServices } from '../../runtime/use-services';
import type { LocalFile } from '../../services/file-services';
import { exportPages, pickPages, type CapturedPage, type ImportSource } from './captured-pages';

interface CaptureState {
  step: 'closed' | 'camera' | 'review';
  pages: CapturedPage[];
  /** The page under review, or the one that the next photo creates or replaces. */
  pageIndex: number;
}

export interface PageCapture extends CaptureState {
  /** With the index of an existing page, the next photo replaces it. */
  openCamera: (pageIndex: number) => void;
  openReview: (pageIndex: number) => void;
  closeCapture: () => void;
  addPhoto: (page: CapturedPage) => void;
  /** Resolves with false when the user cancels. */
  importPages: (source: ImportSource) => Promise<boolean>;
  updatePage: (page: CapturedPage) => void;
  removePage: () => void;
  exportFiles: () => Promise<LocalFile[]>;
}

const CLOSED_STATE: CaptureState = { step: 'closed', pages: [], pageIndex: 0 };

function replacePage({ pages, pageIndex }: CaptureState, newPages: CapturedPage[]): CapturedPage[] {
  return [...pages.slice(0, pageIndex), ...newPages, ...pages.slice(pageIndex + 1)];
}

function addPhoto(state: CaptureState, page: CapturedPage): CaptureState {
  // The user can leave the camera while a photo is being saved.
  if (state.step !== 'camera') return state;
  const pages = replacePage(state, [page]);
  const isRetake = pages.length === state.pages.length;
  return isRetake || pages.length === MAX_DOCUMENT_PAGE_COUNT
    ? { ...state, pages, step: 'review' }
    : { ...state, pages, pageIndex: pages.length };
}

function removePage(state: CaptureState): CaptureState {
  const pages = replacePage(state, []);
  return pages.length === 0
    ? CLOSED_STATE
    : { ...state, pages, pageIndex: Math.min(state.pageIndex, pages.length - 1) };
}

/** A screen renders CaptureFlow instead of its content while `step` is not `closed`. */
export function usePageCapture(purpose: FilePurpose): PageCapture {
  const services = useServices();
  const [state, setState] = useState(CLOSED_STATE);

  async function importPages(source: ImportSource): Promise<boolean> {
    const maxCount = MAX_DOCUMENT_PAGE_COUNT - replacePage(state, []).length;
    const newPages = await pickPages(services, purpose, source, maxCount);
    if (newPages.length === 0) return false;
    setState({ ...state, step: 'review', pages: replacePage(state, newPages) });
    return true;
  }

  function closeCapture(): void {
    setState(CLOSED_STATE);
    for (const { uri } of state.pages) void services.fileStore.deleteCachedFile(uri);
  }

  return {
    ...state,
    importPages,
    openCamera: (pageIndex) => setState({ ...state, step: 'camera', pageIndex }),
    openReview: (pageIndex) => setState({ ...state, step: 'review', pageIndex }),
    closeCapture,
    addPhoto: (page) => setState((currentState) => addPhoto(currentState, page)),
    updatePage: (page) => setState({ ...state, pages: replacePage(state, [page]) }),
    removePage: () => setState(removePage),
    exportFiles: () => exportPages(services, state.pages),
  };
}
