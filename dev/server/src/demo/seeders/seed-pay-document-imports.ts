import { randomUUID } from 'node:crypto';

import { CONTENT_TYPES, getPeriod } from '@relais/contracts';
import { runDecision } from '@relais/server/features/audit/staff-decisions';
import { storeFile } from '@relais/server/features/files/store-file';
import { createPayImport } from '@relais/server/features/pay-document-imports/create-pay-import';
import { processPayImportJob } from '@relais/server/features/pay-document-imports/process-pay-import';
import { loadPayrollWorkers } from '@relais/server/features/people/load-payroll-workers';

import { createPayrollPdf, type PayslipSpecimen } from '../create-payroll-pdf';
import type { DemoAgency } from '../demo-agency';

/** Karim has no slip, Léa has two, one page has no number and one number is unknown. */
async function listDemoPayslips({ services, users }: DemoAgency): Promise<PayslipSpecimen[]> {
  const workers = await loadPayrollWorkers(services.database, users.camille.id);
  const paidUserIds = [users.malik, users.lea, users.nabil, users.marie].map(({ id }) => id);
  const payslips = [...workers.values()]
    .filter(({ id }) => paidUserIds.includes(id))
    .sort((first, second) => first.payrollNumber.localeCompare(second.payrollNumber))
    .map((worker, index) => ({
      ...worker,
      netPayCents: 132_787 + index * 9134,
      pageCount: index === 0 ? 2 : 1,
    }));
  return [
    ...payslips,
    ...payslips.slice(-1).map((payslip) => ({ ...payslip, payrollNumber: null })),
    { payrollNumber: '0977', firstName: 'Bruno', lastName: 'Martin' },
    ...payslips.filter(({ id }) => id === users.lea.id),
  ];
}

/** Leaves one import waiting for review. */
export async function seedPayDocumentImports(agency: DemoAgency): Promise<void> {
  const { services, users, today } = agency;
  const period = getPeriod(today);
  const file = await storeFile(services, services.database, {
    id: randomUUID(),
    uploaderId: users.camille.id,
    purpose: 'pay_document_import',
    fileName: `paie-${period}.pdf`,
    contentType: CONTENT_TYPES.pdf,
    content: await createPayrollPdf(await listDemoPayslips(agency), period),
  });
  const importId = randomUUID();
  await runDecision(services, users.camille, (context) =>
    createPayImport(context, { id: importId, kind: 'payslip', period, fileIds: [file.id] }),
  );
  await processPayImportJob.runJob(services, { importId });
}
