import { applyNonBreakingSpaces, brand, type Locale } from '@relais/contracts';
import escapeHtml from 'escape-html';

// Mail clients ignore style sheets, so every style is inline.
const FONT_STYLE =
  "font-family:'Plus Jakarta Sans',-apple-system,'Segoe UI',Roboto,Arial,sans-serif";
export const BUTTON_STYLE = `display:block;box-sizing:border-box;width:100%;padding:17px 24px;border:0;border-radius:28px;background:${brand.color};color:#FFFFFF;font-size:16px;font-weight:700;text-align:center;text-decoration:none;cursor:pointer;${FONT_STYLE}`;

export function renderText(text: string): string {
  return escapeHtml(applyNonBreakingSpaces(text));
}

export function renderParagraph(text: string): string {
  return `<p style="margin:0 0 16px;font-size:16px;line-height:24px;color:#52615B">${renderText(text)}</p>`;
}

/** The branded card shared by emails and the pages that they link to. */
export function renderLayout(locale: Locale, heading: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="${locale}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${renderText(heading)}</title></head>
<body style="margin:0;padding:24px 16px;background:#F8F5EE;${FONT_STYLE}">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px;margin:0 auto">
<tr><td style="padding:24px 28px;border-radius:24px 24px 0 0;border-bottom:4px solid #FFD449;background:${brand.color};color:#FFFFFF;font-size:24px;font-weight:800">${renderText(brand.name)}</td></tr>
<tr><td style="padding:28px;border:1px solid #E5E0D4;border-top:0;border-radius:0 0 24px 24px;background:#FFFFFF;color:#11231E">
<h1 style="margin:0 0 16px;font-size:24px;line-height:30px;font-weight:800">${renderText(heading)}</h1>
${contentHtml}
</td></tr>
</table>
</body>
</html>`;
}
