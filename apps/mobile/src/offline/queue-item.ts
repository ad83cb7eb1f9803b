import type { ApiInput, ErrorCode, ErrorValues, FilePurpose, RouteName } from '@relais/contracts';

import type { LocalFile } from '../services/file-services';

export type QueuedBody<Name extends RouteName> =
  ApiInput<Name> extends { body: infer Body } ? Body : unknown;

export interface QueuedFile extends Omit<LocalFile, 'uri'> {
  id: string;
  /** Its location in the file store. */
  path: string;
  purpose: FilePurpose;
  isUploaded: boolean;
}

/** One write: its files are uploaded one a request, then `body` is sent to `routeName`. */
export interface QueueItem<Body = unknown> {
  /** Also the id of the record that the item creates. */
  id: string;
  routeName: RouteName;
  body: Body;
  files: QueuedFile[];
  createdAt: string;
  /** `failed` means that the server refused it; it stays until the user retries or discards it. */
  status: 'waiting' | 'sending' | 'failed';
  /** From 0 to 1. */
  progress: number;
  failure?: { code: ErrorCode; values: ErrorValues };
  /** The item waits because its last attempt ended with a temporary failure. */
  hasTemporaryFailure?: boolean;
}

/** True when a compact row shows the item's retry and discard actions. */
export function hasSendFailed({ status, hasTemporaryFailure = false }: QueueItem): boolean {
  return status === 'failed' || hasTemporaryFailure;
}

export interface NewQueueItem<Name extends RouteName> {
  routeName: Name;
  createBody: (id: string, fileIds: string[]) => QueuedBody<Name>;
  uploads?: { purpose: FilePurpose; files: LocalFile[] };
}
