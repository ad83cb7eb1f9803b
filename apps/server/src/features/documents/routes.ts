import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { createDocument } from './create-document';
import { getStaffDocument } from './get-staff-document';
import { listDocuments } from './list-documents';
import { notifyDocumentExpiryJob } from './notify-document-expiry';
import { approveDocument, rejectDocument } from './review-document';
import { listStaffDocuments } from './review-queue';
import { sendDocumentReminder } from './send-document-reminder';

export const documentsFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.listDocuments, async ({ services, user }) => ({
      items: await listDocuments(services, user),
      nextCursor: null,
    })),
    implementRoute(apiRoutes.createDocument, ({ services, user, body }) =>
      createDocument(services, user, body),
    ),
    implementRoute(apiRoutes.listStaffDocuments, ({ services, user, query }) =>
      listStaffDocuments(services, user, query),
    ),
    implementRoute(apiRoutes.getStaffDocument, ({ services, user, params }) =>
      getStaffDocument(services, user, params.id),
    ),
    implementRoute(apiRoutes.approveDocument, async ({ services, user, params, body }) => {
      await approveDocument(services, user, params.id, body);
      return getStaffDocument(services, user, params.id);
    }),
    implementRoute(apiRoutes.rejectDocument, async ({ services, user, params, body }) => {
      await rejectDocument(services, user, params.id, body);
      return getStaffDocument(services, user, params.id);
    }),
    implementRoute(apiRoutes.sendDocumentReminder, ({ services, user, params }) =>
      sendDocumentReminder(services, user, params.id),
    ),
  ],
  jobs: [notifyDocumentExpiryJob],
};
