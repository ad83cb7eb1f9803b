import { randomUUID } from 'node:crypto';

import { CONTENT_TYPES } from '@relais/contracts';

import type { Transaction } from '../../database/create-database';
import type { Services } from '../../services';
import { storeFile } from '../files/store-file';
import type { PayImportRow } from './tables';

const FILE_TITLES = { payslip: 'Bulletin de paie', certificate: 'Attestation' };

/** Returns the file's id. The source's name is not reused, since it may name another person. */
export async function storeItemFile(
  services: Services,
  transaction: Transaction,
  { staffId, kind, period }: PayImportRow,
  content: Buffer,
): Promise<string> {
  const { id } = await storeFile(services, transaction, {
    id: randomUUID(),
    uploaderId: staffId,
    purpose: 'pay_document_import',
    fileName: `${FILE_TITLES[kind]} ${period}.pdf`,
    contentType: CONTENT_TYPES.pdf,
    content,
  });
  return id;
}
