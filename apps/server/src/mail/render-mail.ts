import type { Locale } from '@relais/contracts';
import escapeHtml from 'escape-html';

import type { Mail } from '../services';
import { BUTTON_STYLE, renderLayout, renderParagraph, renderText } from './render-layout';

/** Plain text; rendering escapes it. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  action?: { label: string; url: string };
  footnote?: string;
}

const CODE_STYLE =
  'margin:0 0 20px;padding:18px;border-radius:14px;background:#FFF2C2;font-size:34px;font-weight:800;letter-spacing:8px;text-align:center';
const FOOTNOTE_STYLE = 'margin:20px 0 0;font-size:13px;line-height:18px;color:#52615B';

export function renderMail(to: string, locale: Locale, content: MailContent): Mail {
  const { subject, heading, paragraphs, code, action, footnote } = content;
  const htmlBlocks = [
    ...paragraphs.map(renderParagraph),
    code && `<p style="${CODE_STYLE}">${renderText(code)}</p>`,
    action &&
      `<a href="${escapeHtml(action.url)}" style="${BUTTON_STYLE}">${renderText(action.label)}</a>`,
    footnote && `<p style="${FOOTNOTE_STYLE}">${renderText(footnote)}</p>`,
  ];
  const textBlocks = [
    heading,
    ...paragraphs,
    code,
    action && `${action.label}\n${action.url}`,
    footnote,
  ];
  return {
    to,
    subject,
    text: textBlocks.filter(Boolean).join('\n\n'),
    html: renderLayout(locale, heading, htmlBlocks.filter(Boolean).join('\n')),
  };
}
