import type { BuildCvRequest, Cv } from '@relais/contracts';

import type { Services } from '../../services';
import { addCvVersion, storeCvPdf } from '../cvs/create-cv';
import { listContactDetails } from './list-contact-details';
import { renderCvPdf } from './pdf/render-cv-pdf';

/** `CV_Inès_Benali.pdf` */
function buildFileName(fullName: string): string {
  const nameParts = fullName.match(/[\p{L}-]+/gu) ?? [];
  return `${['CV', ...nameParts].join('_')}.pdf`;
}

export function buildCv(
  services: Services,
  userId: string,
  { id, ...content }: BuildCvRequest,
): Promise<Cv> {
  const request = { id, content };
  return addCvVersion(services, userId, request, async (transaction) => {
    const columns = { content: JSON.stringify(content) };
    await transaction
      .insertInto('cvContents')
      .values({ userId, ...columns })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
      .execute();
    return storeCvPdf(services, transaction, userId, {
      fileName: buildFileName(content.fullName),
      content: await renderCvPdf(content, await listContactDetails(transaction, userId)),
    });
  });
}
