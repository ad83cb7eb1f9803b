import { emailSchema } from '@relais/contracts';
import { object } from 'yup';

import type { CommandDefinition } from '../../commands/command';
import { validateInput } from '../../http/validate-input';
import { OperatorError } from '../../operator-error';
import { recordAuditEvent } from '../audit/record-audit-event';
import { resetTotp } from './totp';

const optionsSchema = object({ email: emailSchema.required() });

export const resetTotpCommand: CommandDefinition = {
  name: 'reset-totp',
  description: "delete a staff member's second factor and sign their devices out",
  configureCommand: (command) => command.requiredOption('--email <address>'),
  async runCommand({ services: { database, clock }, options, printLine }) {
    const { email } = validateInput(optionsSchema, options);
    await database.transaction().execute(async (transaction) => {
      const { id } = await transaction
        .selectFrom('users')
        .select('id')
        .where('email', '=', email)
        .where('role', '=', 'staff')
        .executeTakeFirstOrThrow(
          () => new OperatorError(`--email ${email} matches no staff member`),
        );
      await resetTotp(transaction, id);
      await recordAuditEvent(transaction, {
        actorId: null,
        action: 'totp.reset',
        subjectUserId: id,
        createdAt: clock.getCurrentTime(),
      });
    });
    printLine(`Reset the second factor of ${email}`);
  },
};
