import { normalizePayrollNumber } from '@relais/contracts';

import { readPageLayouts } from '../pdf/read-pdf';
import { matchPage, type PageMatch } from './match-page';
import { parseFileName, type FileNameContext } from './parse-file-name';

/** A longer file is a payroll run, whose name identifies no worker. */
const MAX_PERSONAL_FILE_PAGE_COUNT = 10;

export interface PageGroup extends PageMatch {
  firstPageNumber: number;
  pageCount: number;
}

export interface SourceFile {
  fileName: string;
  content: Buffer;
  pageCount: number;
}

interface MatchOptions extends FileNameContext {
  onPageRead?: (readPageCount: number) => Promise<void>;
}

type PageContent = Pick<PageGroup, 'pageCount' | 'netPayAmountsCents' | 'mentionedUserIds'>;

export function mergePageContent(first: PageContent, second: PageContent): PageContent {
  return {
    pageCount: first.pageCount + second.pageCount,
    netPayAmountsCents: [...new Set([...first.netPayAmountsCents, ...second.netPayAmountsCents])],
    mentionedUserIds: [...new Set([...first.mentionedUserIds, ...second.mentionedUserIds])],
  };
}

function getNumberKey({ payrollNumbers }: PageMatch): string {
  return payrollNumbers.map(normalizePayrollNumber).join();
}

function isSameDocument(previous: PageMatch, page: PageMatch): boolean {
  return (
    page.payrollNumbers.length === 1 &&
    page.errorCode === previous.errorCode &&
    getNumberKey(page) === getNumberKey(previous)
  );
}

function groupPages(pages: PageMatch[]): PageGroup[] {
  const groups: PageGroup[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    const previous = groups.at(-1);
    const group = { ...page, firstPageNumber: pageIndex + 1, pageCount: 1 };
    if (previous && isSameDocument(previous, page))
      Object.assign(previous, mergePageContent(previous, group));
    else groups.push(group);
  }
  return groups;
}

/** Once one page disagrees with the file name, the name proves nothing about the other pages. */
function revokeFileNameMatches(pages: PageMatch[]): PageMatch[] {
  if (new Set(pages.map(({ userId }) => userId)).size === 1) return pages;
  return pages.map((page) =>
    page.matchSource === 'file_name'
      ? { ...page, userId: null, matchSource: null, errorCode: 'file_name_conflict' }
      : page,
  );
}

/** Finds the owner of each page, and groups the consecutive pages that carry one number. */
export async function matchFile(
  { fileName, content, pageCount }: SourceFile,
  { onPageRead, ...context }: MatchOptions,
): Promise<PageGroup[]> {
  const fileNameEvidence =
    pageCount <= MAX_PERSONAL_FILE_PAGE_COUNT
      ? parseFileName(fileName, context)
      : { payrollNumbers: [], namedWorkers: [], isConclusive: false, needsName: false };
  const pages: PageMatch[] = [];
  for await (const layout of readPageLayouts(content)) {
    pages.push(matchPage(layout, fileNameEvidence, context.workers));
    await onPageRead?.(pages.length);
  }
  return groupPages(revokeFileNameMatches(pages));
}
