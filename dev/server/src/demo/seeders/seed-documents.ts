import { randomUUID } from 'node:crypto';

import { addCalendarDays, formatFullName } from '@relais/contracts';
import { createDocument } from '@relais/server/features/documents/create-document';
import { approveDocument, rejectDocument } from '@relais/server/features/documents/review-document';
import { storeFile } from '@relais/server/features/files/store-file';

import { createPastServices, type DemoAgency, type DemoUser } from '../demo-agency';
import { DEMO_DOCUMENTS, type DemoDocument } from '../specimens/demo-documents';
import { renderSpecimenFiles } from '../specimens/render-specimen-files';

async function createDemoDocument(
  { services, today, users }: DemoAgency,
  user: DemoUser,
  document: DemoDocument,
): Promise<void> {
  const { type, label, expiresInDays, pendingMinutes, isBlurred } = document;
  const approvedAgeDays = user.role === 'temp' ? 390 : 20;
  const ageDays = isBlurred ? 2 : approvedAgeDays;
  const uploadServices = createPastServices(
    services,
    pendingMinutes ? { minutes: pendingMinutes } : { days: ageDays },
  );
  const expiresAt = expiresInDays ? addCalendarDays(today, expiresInDays) : undefined;

  const contents = await renderSpecimenFiles(
    { type, holderName: formatFullName(user), expiresAt },
    document,
  );
  const files = await Promise.all(
    contents.map((content) =>
      storeFile(uploadServices, services.database, {
        ...content,
        id: randomUUID(),
        uploaderId: user.id,
        purpose: 'document',
      }),
    ),
  );
  const fileIds = files.map((file) => file.id);
  const id = randomUUID();
  await createDocument(uploadServices, user, { id, type, label, expiresAt, fileIds });
  if (pendingMinutes) return;

  const reviewServices = createPastServices(services, { days: ageDays - 1 });
  const staff = user.branchId === users.camille.branchId ? users.camille : users.claire;
  if (isBlurred) {
    await rejectDocument(reviewServices, staff, id, {
      reasonCode: 'blurred',
      comment: 'L’adresse est illisible. Reprenez la photo près d’une fenêtre.',
    });
  } else {
    await approveDocument(reviewServices, staff, id, {});
  }
}

export async function seedDocuments(agency: DemoAgency): Promise<void> {
  await Promise.all(
    DEMO_DOCUMENTS.map(async ([personKey, documents]) => {
      for (const document of documents)
        await createDemoDocument(agency, agency.users[personKey], document);
    }),
  );
  await agency.services.database
    .updateTable('notifications')
    .set((builder) => ({ readAt: builder.ref('createdAt') }))
    .where('type', '=', 'document_approved')
    .execute();
}
