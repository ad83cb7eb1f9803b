import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { createSmtpMailSender } from './smtp-mail-sender';

const mail = {
  to: 'ines@example.com',
  subject: 'Bienvenue',
  text: 'Code 123456',
  html: '<p>Code</p>',
};

async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(password === 'secret' ? null : new Error('Invalid login'), { user: username }),
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtpServer.close());
  const environment = {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpServer.server.address().port),
    SMTP_USER: 'relais',
    SMTP_PASSWORD: 'secret',
    MAIL_FROM_ADDRESS: 'bonjour@relais.example',
  };
  return { messages, environment };
}

it('delivers a mail from the brand name and MAIL_FROM_ADDRESS', async () => {
  const { messages, environment } = await startSmtpServer();

  await createSmtpMailSender({ ...environment, SMTP_REQUIRE_TLS: 'false' }).sendMail(mail);

  expect(messages).toEqual([expect.stringContaining('From: Relais <bonjour@relais.example>')]);
});

it('refuses a server without TLS by default', async () => {
  const { environment } = await startSmtpServer();

  await expect(createSmtpMailSender(environment).sendMail(mail)).rejects.toThrow('STARTTLS');
});

it('names SMTP_HOST when it is not set', () => {
  expect(() => createSmtpMailSender({})).toThrow('SMTP_HOST is not set');
});
