import {
  createMissingDocumentRow,
  type CreateDocumentRequest,
  type DocumentRow,
  type DocumentType,
} from '@relais/contracts';

import type { QueueItem } from '../../offline/queue-item';

type QueuedDocument = QueueItem<CreateDocumentRequest>;

/** A server row, with the newest unsent version of the same document. */
export interface DocumentEntry extends DocumentRow {
  queuedItem?: QueuedDocument;
}

interface DocumentKey {
  type: DocumentType;
  label?: string | null;
}

export function isSameDocument(first: DocumentKey, second: DocumentKey): boolean {
  return first.type === second.type && first.label?.toLowerCase() === second.label?.toLowerCase();
}

export function mergeQueuedDocuments(
  rows: DocumentRow[],
  queuedItems: QueuedDocument[],
): DocumentEntry[] {
  const entries: DocumentEntry[] = rows.map((row) => ({ ...row }));
  for (const queuedItem of queuedItems) {
    const { type, label } = queuedItem.body;
    const entry = entries.find((row) => isSameDocument(row, queuedItem.body));
    if (!entry) entries.push({ ...createMissingDocumentRow(type, label), queuedItem });
    else if (entry.latestVersion?.id !== queuedItem.id) entry.queuedItem = queuedItem;
  }
  return entries;
}
