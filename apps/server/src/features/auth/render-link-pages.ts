import { brand, type Locale } from '@relais/contracts';
import escapeHtml from 'escape-html';

import { BUTTON_STYLE, renderLayout, renderParagraph, renderText } from '../../mail/render-layout';
import { LINK_PAGE_TEXTS } from './link-page-texts';

const INPUT_STYLE =
  'display:block;box-sizing:border-box;width:100%;margin:6px 0;padding:16px;border:1px solid #7F8983;border-radius:14px;font-size:16px';

interface ResetFormState {
  password?: string;
  phone?: string;
  invalidPaths?: string[];
}

function renderField(
  label: string,
  hint: string,
  isInvalid: boolean,
  inputAttributes: string,
): string {
  return `<label style="display:block;margin-bottom:20px;font-size:14px;font-weight:700">${renderText(label)}
<input ${inputAttributes} required aria-invalid="${isInvalid}" style="${INPUT_STYLE}">
<span style="font-weight:500;color:${isInvalid ? '#B0261C' : '#52615B'}">${renderText(hint)}</span></label>`;
}

/** Without an `action`, the form posts to the page's URL, which carries the token. */
function renderForm(fieldsHtml: string, actionLabel: string): string {
  return `<form method="post">${fieldsHtml}<button style="${BUTTON_STYLE}">${renderText(actionLabel)}</button></form>`;
}

export function renderVerificationPage(locale: Locale): string {
  const texts = LINK_PAGE_TEXTS[locale];
  return renderLayout(
    locale,
    texts.verifyHeading,
    renderForm(renderParagraph(texts.verifyBody), texts.verifyAction),
  );
}

export function renderResetPage(
  locale: Locale,
  { password = '', phone = '', invalidPaths = [] }: ResetFormState,
): string {
  const texts = LINK_PAGE_TEXTS[locale];
  const passwordAttributes = `name="password" type="password" autocomplete="new-password" value="${escapeHtml(password)}"`;
  const phoneAttributes = `name="phone" type="tel" autocomplete="tel" value="${escapeHtml(phone)}"`;
  const fields = [
    renderField(
      texts.passwordLabel,
      texts.passwordRule,
      invalidPaths.includes('password'),
      passwordAttributes,
    ),
  ];
  if (phone || invalidPaths.includes('phone')) {
    fields.push(
      renderField(
        texts.phoneLabel,
        texts.phoneRule,
        invalidPaths.includes('phone'),
        phoneAttributes,
      ),
    );
  }
  return renderLayout(locale, texts.resetHeading, renderForm(fields.join(''), texts.resetAction));
}

export function renderResultPage(
  locale: Locale,
  result: 'verified' | 'resetDone' | 'invalid',
): string {
  const texts = LINK_PAGE_TEXTS[locale];
  const appLink = `<a href="${brand.urlScheme}://" style="${BUTTON_STYLE}">${renderText(texts.openApp)}</a>`;
  return renderLayout(
    locale,
    texts[`${result}Heading`],
    renderParagraph(texts[`${result}Body`]) + appLink,
  );
}
