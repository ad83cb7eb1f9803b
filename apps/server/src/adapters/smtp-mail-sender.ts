import { brand } from '@relais/contracts';
import { createTransport } from 'nodemailer';
import { object, string } from 'yup';

import {
  createIntegerVariable,
  parseEnvironment,
  requiredVariable,
  type Environment,
} from '../environment';
import type { MailSender } from '../services';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 20_000;

const environmentSchema = object({
  SMTP_HOST: requiredVariable,
  SMTP_PORT: createIntegerVariable(1, 65_535).default(587),
  SMTP_USER: string(),
  SMTP_PASSWORD: string().when('SMTP_USER', ([user], schema) => (user ? requiredVariable : schema)),
  SMTP_REQUIRE_TLS: string().oneOf(['true', 'false'], 'must be true or false').default('true'),
  MAIL_FROM_ADDRESS: requiredVariable.email('must be an email address'),
});

export function createSmtpMailSender(environment: Environment): MailSender {
  const variables = parseEnvironment(environmentSchema, environment);
  const transport = createTransport({
    host: variables.SMTP_HOST,
    port: variables.SMTP_PORT,
    secure: variables.SMTP_PORT === IMPLICIT_TLS_PORT,
    requireTLS: variables.SMTP_REQUIRE_TLS === 'true',
    auth: variables.SMTP_USER
      ? { user: variables.SMTP_USER, pass: variables.SMTP_PASSWORD }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      await transport.sendMail({
        ...mail,
        from: { name: brand.name, address: variables.MAIL_FROM_ADDRESS },
      });
    },
  };
}
