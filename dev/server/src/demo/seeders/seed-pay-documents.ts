import { randomUUID } from 'node:crypto';

import {
  addCalendarDays,
  addPeriodMonths,
  brand,
  CONTENT_TYPES,
  countDaysBetween,
  formatDate,
  formatDuration,
  formatFullName,
  formatMoney,
  getPeriod,
  type PublishPayDocumentRequest,
} from '@relais/contracts';
import { storeFile } from '@relais/server/features/files/store-file';
import { requestCertificate } from '@relais/server/features/pay-documents/certificate-requests';
import { publishPayDocument } from '@relais/server/features/pay-documents/publish-pay-document';
import { sql } from 'kysely';

import { createStatementPdf, type Statement } from '../create-statement-pdf';
import { createPastServices, type DemoAgency, type DemoUser } from '../demo-agency';

/** Net pay over base gross pay, with the end-of-assignment and holiday allowances. */
const NET_PAY_RATIO = 0.94;

type DemoPayDocument = Omit<PublishPayDocumentRequest, 'id' | 'fileId'> & {
  publicationDate: string;
  statement: Omit<Statement, 'issuer'>;
};

async function publishStatement(
  agency: DemoAgency,
  { publicationDate, statement, ...request }: DemoPayDocument,
): Promise<void> {
  const staff = agency.users.camille;
  const services = createPastServices(agency.services, {
    days: Math.max(countDaysBetween(publicationDate, agency.today), 0),
  });
  const file = await storeFile(services, services.database, {
    id: randomUUID(),
    uploaderId: staff.id,
    purpose: 'pay_document',
    fileName: `${statement.title} ${request.period}.pdf`,
    contentType: CONTENT_TYPES.pdf,
    content: await createStatementPdf({ issuer: brand.name, ...statement }),
  });
  await publishPayDocument(services, staff, { ...request, id: randomUUID(), fileId: file.id });
}

async function seedPayslips(agency: DemoAgency, worker: DemoUser): Promise<void> {
  const months = await agency.services.database
    .selectFrom('timeEntries')
    .select([
      sql<string>`to_char(work_date, 'YYYY-MM')`.as('period'),
      sql<number>`sum(worked_minutes)`.as('paidMinutes'),
      sql<number>`sum(worked_minutes * hourly_rate_cents) / 60`.as('grossPayCents'),
    ])
    .where('userId', '=', worker.id)
    .where('status', '=', 'approved')
    .where('workDate', '<', `${getPeriod(agency.today)}-01`)
    .groupBy('period')
    .execute();
  for (const { period, paidMinutes, grossPayCents } of months) {
    const netPayCents = Math.round(grossPayCents * NET_PAY_RATIO);
    await publishStatement(agency, {
      userId: worker.id,
      kind: 'payslip',
      period,
      paidMinutes,
      netPayCents,
      publicationDate: `${addPeriodMonths(period, 1)}-05`,
      statement: {
        title: 'Bulletin de paie',
        rows: [
          ['Nom', formatFullName(worker)],
          ['Période', formatDate('fr', period, 'monthYear')],
          ['Heures payées', formatDuration('fr', paidMinutes)],
          ['Salaire de base brut', formatMoney('fr', grossPayCents)],
        ],
        total: ['Net à payer', formatMoney('fr', netPayCents)],
      },
    });
  }
}

async function seedCertificates(agency: DemoAgency, worker: DemoUser): Promise<void> {
  const assignments = await agency.services.database
    .selectFrom('assignments')
    .selectAll()
    .where('userId', '=', worker.id)
    .where('cancelledAt', 'is', null)
    .where('endDate', '<', agency.today)
    .execute();
  for (const { id: assignmentId, jobTitle, startDate, endDate } of assignments) {
    if (worker === agency.users.karim) {
      await requestCertificate(agency.services, worker, assignmentId);
      continue;
    }
    await publishStatement(agency, {
      userId: worker.id,
      kind: 'certificate',
      period: getPeriod(endDate),
      assignmentId,
      publicationDate: addCalendarDays(endDate, 3),
      statement: {
        title: 'Attestation employeur',
        rows: [
          ['Nom', formatFullName(worker)],
          ['Emploi', jobTitle],
          ['Début de mission', formatDate('fr', startDate, 'dateLong')],
        ],
        total: ['Fin de mission', formatDate('fr', endDate, 'dateLong')],
      },
    });
  }
}

export async function seedPayDocuments(agency: DemoAgency): Promise<void> {
  const { malik, lea, nabil, karim, marie, gilles } = agency.users;
  for (const worker of [malik, lea, nabil, karim, marie, gilles]) {
    await seedPayslips(agency, worker);
    await seedCertificates(agency, worker);
  }
}
