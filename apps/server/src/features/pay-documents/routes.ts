import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { listCertificateRequests, requestCertificate } from './certificate-requests';
import { downloadPayDocuments } from './download-pay-documents';
import { getPayOverview } from './get-pay-overview';
import { getPayDocument, listPayDocuments, listStaffPayDocuments } from './list-pay-documents';
import { publishPayDocument } from './publish-pay-document';
import { revokePayDocument } from './revoke-pay-document';

export const payDocumentsFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.listPayDocuments, ({ services, user, query }) =>
      listPayDocuments(services, user.id, query),
    ),
    implementRoute(apiRoutes.getPayDocument, ({ services, user, params }) =>
      getPayDocument(services, user.id, params.id),
    ),
    implementRoute(apiRoutes.getPayOverview, ({ services, user }) =>
      getPayOverview(services, user),
    ),
    implementRoute(apiRoutes.downloadPayDocuments, ({ services, user }) =>
      downloadPayDocuments(services, user.id),
    ),
    implementRoute(apiRoutes.requestCertificate, ({ services, user, params }) =>
      requestCertificate(services, user, params.id),
    ),
    implementRoute(apiRoutes.listStaffPayDocuments, ({ services, user, query }) =>
      listStaffPayDocuments(services, user, query),
    ),
    implementRoute(apiRoutes.listCertificateRequests, ({ services, user, query }) =>
      listCertificateRequests(services, user, query.cursor),
    ),
    implementRoute(apiRoutes.publishPayDocument, ({ services, user, body }) =>
      publishPayDocument(services, user, body),
    ),
    implementRoute(apiRoutes.revokePayDocument, ({ services, user, params }) =>
      revokePayDocument(services, user, params.id),
    ),
  ],
};
