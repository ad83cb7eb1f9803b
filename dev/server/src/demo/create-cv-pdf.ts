import { PageSizes, PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';
import { formatFullName } from '@relais/contracts';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const SIDEBAR_WIDTH = 195;
const MARGIN = 26;
const COLORS = {
  ink: rgb(0.07, 0.14, 0.12),
  muted: rgb(0.32, 0.38, 0.36),
  heading: rgb(0.18, 0.48, 0.39),
  sidebar: rgb(0.89, 0.93, 0.9),
  rule: rgb(0.95, 0.53, 0.36),
  white: rgb(1, 1, 1),
};

interface CvSection {
  heading: string;
  entries: { title?: string; lines: string[] }[];
}

export interface CvContent {
  firstName: string;
  lastName: string;
  headline: string;
  sidebarSections: CvSection[];
  mainSections: CvSection[];
}

/** A one-page CV with a sidebar. */
export async function createCvPdf(content: CvContent): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage(PageSizes.A4);
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const mainX = SIDEBAR_WIDTH + MARGIN;
  const mainWidth = PAGE_WIDTH - mainX - MARGIN;

  function drawSections(sections: CvSection[], x: number, maxWidth: number): void {
    let y = PAGE_HEIGHT - 200;
    for (const { heading, entries } of sections) {
      page.drawText(heading.toUpperCase(), {
        x,
        y,
        size: 13,
        font: boldFont,
        color: COLORS.heading,
      });
      y -= 26;
      for (const { title, lines } of entries) {
        for (const text of title ? [title, ...lines] : lines) {
          const style =
            text === title
              ? { font: boldFont, size: 14, color: COLORS.ink }
              : { font: regularFont, size: 12, color: COLORS.muted };
          page.drawText(text, { ...style, x, y, maxWidth, lineHeight: 18 });
          y -= 18 * Math.ceil(style.font.widthOfTextAtSize(text, style.size) / (maxWidth * 0.95));
        }
        y -= 14;
      }
      y -= 18;
    }
  }

  // The standard fonts cover Latin-1 only, so `ễ` is drawn as `e`.
  const fullName = formatFullName(content).replace(/[\u1e00-\u1eff]/g, (letter) =>
    letter.normalize('NFD').charAt(0),
  );
  const initials = content.firstName.charAt(0) + content.lastName.charAt(0);
  const nameSize = Math.min(34, mainWidth / boldFont.widthOfTextAtSize(fullName, 1));
  page.drawRectangle({ width: SIDEBAR_WIDTH, height: PAGE_HEIGHT, color: COLORS.sidebar });
  page.drawCircle({ x: SIDEBAR_WIDTH / 2, y: PAGE_HEIGHT - 100, size: 54, color: COLORS.heading });
  page.drawText(initials, {
    x: (SIDEBAR_WIDTH - boldFont.widthOfTextAtSize(initials, 38)) / 2,
    y: PAGE_HEIGHT - 113,
    size: 38,
    font: boldFont,
    color: COLORS.white,
  });
  page.drawText(fullName, {
    x: mainX,
    y: PAGE_HEIGHT - 90,
    size: nameSize,
    font: boldFont,
    color: COLORS.ink,
  });
  page.drawText(content.headline, {
    x: mainX,
    y: PAGE_HEIGHT - 116,
    size: 14,
    font: regularFont,
    color: COLORS.muted,
  });
  page.drawRectangle({ x: mainX, y: PAGE_HEIGHT - 140, width: 90, height: 5, color: COLORS.rule });
  drawSections(content.sidebarSections, MARGIN, SIDEBAR_WIDTH - 2 * MARGIN);
  drawSections(content.mainSections, mainX, mainWidth);
  return Buffer.from(await pdf.save());
}
