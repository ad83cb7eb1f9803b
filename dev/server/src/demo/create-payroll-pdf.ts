import { PDFDocument, rgb, StandardFonts, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
import { brand, formatDate, formatMoney } from '@relais/contracts';

/** Text is limited to Windows-1252, the encoding of the standard PDF fonts. */
export interface PayslipSpecimen {
  /** Omitted from the page when null. */
  payrollNumber: string | null;
  firstName: string;
  lastName: string;
  netPayCents?: number;
  pageCount?: number;
}

type PlacedText = [text: string, x: number, y: number];

const FIRST_NAMES = ['Malik', 'Léa', 'Nabil', 'Emma', 'Hugo', 'Awa', 'Yanis'];
const LAST_NAMES = [
  'Martin',
  'Diallo',
  'Lefèvre',
  'N’Diaye',
  'Le Goff',
  'Haddad',
  'Joly',
  'Da Silva',
  'Roux',
  'Traoré',
];
const DEFAULT_NET_PAY_CENTS = 132_787;
/** Each line's code, label and ratio to the net pay. */
const PAY_LINES = [
  ['0100', 'Heures normales', 1.07],
  ['0210', 'Indemnité de fin de mission', 0.11],
  ['0220', 'Indemnité de congés payés', 0.12],
  ['0290', 'Cotisations salariales', -0.28],
  ['0295', 'Net à payer avant impôt sur le revenu', 1.02],
  ['0299', 'Prélèvement à la source', -0.02],
] as const;

function listLabels(isLastPage: boolean): PlacedText[] {
  const labels: PlacedText[] = [
    [`${brand.name} · Bulletin de paie`, 50, 790],
    ['Matricule', 50, 730],
    ['Nom', 150, 730],
    ['Période', 440, 730],
  ];
  return isLastPage ? [...labels, ['Net à payer', 50, 440]] : labels;
}

function listValues(payslip: PayslipSpecimen, period: string, pageNumber: number): PlacedText[] {
  const {
    payrollNumber,
    firstName,
    lastName,
    netPayCents = DEFAULT_NET_PAY_CENTS,
    pageCount = 1,
  } = payslip;
  // Windows-1252 lacks the narrow no-break space between digit groups.
  const formatAmount = (ratio: number): string =>
    formatMoney('fr', Math.round(netPayCents * ratio)).replace(/\s/g, ' ');
  return [
    ['48 rue de la Villette, 69003 Lyon', 50, 772],
    [`Page ${pageNumber}/${pageCount}`, 490, 790],
    [payrollNumber ?? '', 50, 708],
    [`${lastName.toUpperCase()} ${firstName}`, 150, 708],
    [formatDate('fr', period, 'monthYear'), 440, 708],
    ...PAY_LINES.flatMap(([code, label, ratio], index): PlacedText[] => {
      const y = 640 - index * 28;
      return [
        [code, 50, y],
        [label, 150, y],
        [formatAmount(ratio), 440, y],
      ];
    }),
    [pageNumber === pageCount ? formatAmount(1) : 'À reporter', 440, 440],
    ['Spécimen de démonstration, sans valeur légale.', 50, 50],
  ];
}

function drawTexts(page: PDFPage, font: PDFFont, texts: PlacedText[]): void {
  page.setFont(font);
  for (const [text, x, y] of texts) page.drawText(text, { x, y, size: 11 });
}

/** One PDF for all workers. Like payroll software, it draws a page's form before its values. */
export async function createPayrollPdf(
  payslips: PayslipSpecimen[],
  period = '2026-12',
): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const payslip of payslips) {
    const { pageCount = 1 } = payslip;
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      const page = pdf.addPage();
      for (const y of [723, 433])
        page.drawRectangle({ x: 42, y, width: 511, height: 22, color: rgb(0.89, 0.93, 0.9) });
      drawTexts(page, boldFont, listLabels(pageNumber === pageCount));
      drawTexts(page, regularFont, listValues(payslip, period, pageNumber));
    }
  }
  return Buffer.from(await pdf.save());
}

/** Payroll numbers from `0001`. Names repeat every 70 workers; every fifth slip has two pages. */
export function generatePayslipSpecimens(workerCount: number): Required<PayslipSpecimen>[] {
  return Array.from({ length: workerCount }, (_value, index) => ({
    payrollNumber: String(index + 1).padStart(4, '0'),
    firstName: FIRST_NAMES[index % FIRST_NAMES.length] ?? '',
    lastName: LAST_NAMES[index % LAST_NAMES.length] ?? '',
    netPayCents: 90_000 + index * 137,
    pageCount: index % 5 === 4 ? 2 : 1,
  }));
}
