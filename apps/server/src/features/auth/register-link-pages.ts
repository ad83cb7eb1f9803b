import { resetPasswordSchema, type Locale } from '@relais/contracts';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../../http/errors';
import { validateInput } from '../../http/validate-input';
import type { Services } from '../../services';
import { EMAIL_CODE_MAILS } from './email-code-mails';
import { renderResetPage, renderResultPage, renderVerificationPage } from './render-link-pages';
import { resetPassword, type PasswordCodePurpose } from './reset-password';
import { verifyEmail } from './verify-email';

interface PageRequest {
  locale: Locale;
  linkToken: string;
  form: URLSearchParams;
}

async function submitVerification(
  services: Services,
  { locale, linkToken }: PageRequest,
): Promise<string> {
  await verifyEmail(services, { linkToken });
  return renderResultPage(locale, 'verified');
}

async function submitReset(
  services: Services,
  purpose: PasswordCodePurpose,
  { locale, linkToken, form }: PageRequest,
): Promise<string> {
  const values = { password: form.get('password') ?? '', phone: form.get('phone') ?? '' };
  try {
    await resetPassword(
      services,
      purpose,
      validateInput(resetPasswordSchema, { ...values, linkToken }),
    );
    return renderResultPage(locale, 'resetDone');
  } catch (error) {
    const fieldErrors = error instanceof HttpError ? (error.extensions.fieldErrors ?? []) : [];
    const invalidPaths = fieldErrors.map(({ path }) => path).filter((path) => path in values);
    if (invalidPaths.length === 0) throw error;
    return renderResetPage(locale, { ...values, invalidPaths });
  }
}

/** The pages that emailed links open. GET consumes nothing, because mail scanners follow links. */
export function registerLinkPages(httpServer: FastifyInstance, services: Services): void {
  httpServer.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );

  function registerPage(
    method: 'GET' | 'POST',
    url: string,
    renderPage: (request: PageRequest) => Promise<string> | string,
  ): void {
    httpServer.route<{ Querystring: { token?: string | string[] } }>({
      method,
      url,
      schema: { hide: true },
      async handler({ headers, query, body }, reply) {
        const locale = headers['accept-language']?.startsWith('en') ? 'en' : 'fr';
        const form = new URLSearchParams(typeof body === 'string' ? body : '');
        reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');
        try {
          return await renderPage({ locale, linkToken: String(query.token ?? ''), form });
        } catch (error) {
          if (!(error instanceof HttpError)) throw error;
          return reply.status(error.status).send(renderResultPage(locale, 'invalid'));
        }
      },
    });
  }

  const { verification } = EMAIL_CODE_MAILS;
  registerPage('GET', verification.pagePath, ({ locale }) => renderVerificationPage(locale));
  registerPage('POST', verification.pagePath, (request) => submitVerification(services, request));
  for (const purpose of ['password_reset', 'invitation'] as const) {
    const { pagePath } = EMAIL_CODE_MAILS[purpose];
    registerPage('GET', pagePath, ({ locale }) => renderResetPage(locale, {}));
    registerPage('POST', pagePath, (request) => submitReset(services, purpose, request));
  }
}
