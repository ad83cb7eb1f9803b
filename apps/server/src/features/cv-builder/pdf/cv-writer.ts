import { PageSizes, type PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import { applyNonBreakingSpaces } from '@relais/contracts';

import type { CvSection, Paragraph } from './build-sections';
import { COLORS, type TextStyle, type TextStyles } from './text-styles';
import { wrapText } from './wrap-text';

// Lengths are in points. The y axis of a PDF points up.
const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 50;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const LABEL_WIDTH = 125;
const DETAIL_X = MARGIN + LABEL_WIDTH + 12;
const HEADER_PADDING = 38;
const HEADING_HEIGHT = 46;
const ROW_GAP = 14;
/** A taller row may be split between two pages. */
const MAX_UNSPLIT_ROW_HEIGHT = 240;

interface Line {
  text: string;
  style: TextStyle;
}

function sumLineHeights(lines: Line[]): number {
  return lines.reduce((sum, { style }) => sum + style.lineHeight, 0);
}

/** Draws from top to bottom, and adds a page when the current one is full. */
export class CvWriter {
  private page: PDFPage;
  private y = PAGE_HEIGHT;

  constructor(
    private readonly pdf: PDFDocument,
    private readonly styles: TextStyles,
  ) {
    this.page = pdf.addPage(PageSizes.A4);
  }

  drawHeader(paragraphs: Paragraph[]): void {
    const lines = this.wrapParagraphs(paragraphs, CONTENT_WIDTH);
    const height = sumLineHeights(lines) + 2 * HEADER_PADDING;
    const bottomY = PAGE_HEIGHT - height;
    this.page.drawRectangle({ y: bottomY, width: PAGE_WIDTH, height, color: COLORS.header });
    this.page.drawRectangle({
      x: MARGIN,
      y: bottomY - 3,
      width: 64,
      height: 6,
      color: COLORS.accent,
    });
    this.y -= HEADER_PADDING;
    this.drawLines(lines, MARGIN);
    this.y = bottomY - ROW_GAP;
  }

  drawSection({ heading, rows }: CvSection): void {
    for (const [index, { label, paragraphs }] of rows.entries()) {
      const labelLines = this.wrapParagraphs([['secondary', label]], LABEL_WIDTH);
      const detailLines = this.wrapParagraphs(paragraphs, PAGE_WIDTH - MARGIN - DETAIL_X);
      const rowHeight = Math.min(sumLineHeights(detailLines), MAX_UNSPLIT_ROW_HEIGHT);
      this.reserveHeight(index === 0 ? HEADING_HEIGHT + rowHeight : rowHeight);
      if (index === 0) this.drawHeading(heading);

      const topY = this.y;
      this.drawLines(labelLines, MARGIN);
      this.y = topY;
      this.drawLines(detailLines, DETAIL_X);
      this.y -= ROW_GAP;
    }
  }

  drawPageNumbers(): void {
    const style = this.styles.secondary;
    for (const [index, page] of this.pdf.getPages().entries()) {
      const text = `${index + 1} / ${this.pdf.getPageCount()}`;
      const x = PAGE_WIDTH - MARGIN - style.font.widthOfTextAtSize(text, style.size);
      page.drawText(text, { ...style, x, y: MARGIN / 2 });
    }
  }

  private drawHeading(heading: string): void {
    this.y -= HEADING_HEIGHT;
    this.page.drawText(heading, { ...this.styles.heading, x: MARGIN, y: this.y + 16 });
    this.page.drawRectangle({
      x: MARGIN,
      y: this.y + 6,
      width: CONTENT_WIDTH,
      height: 1,
      color: COLORS.rule,
    });
  }

  private drawLines(lines: Line[], x: number): void {
    for (const { text, style } of lines) {
      this.reserveHeight(style.lineHeight);
      this.y -= style.lineHeight;
      this.page.drawText(text, { ...style, x, y: this.y });
    }
  }

  private reserveHeight(height: number): void {
    if (this.y - height >= MARGIN) return;
    this.page = this.pdf.addPage(PageSizes.A4);
    this.y = PAGE_HEIGHT - MARGIN;
  }

  private wrapParagraphs(paragraphs: Paragraph[], maxWidth: number): Line[] {
    return paragraphs.flatMap(([styleName, paragraphText]) => {
      if (!paragraphText) return [];
      const style = this.styles[styleName];
      const fitsLine = (text: string): boolean =>
        style.font.widthOfTextAtSize(text, style.size) <= maxWidth;
      return wrapText(applyNonBreakingSpaces(paragraphText), fitsLine).map((text) => ({
        text,
        style,
      }));
    });
  }
}
