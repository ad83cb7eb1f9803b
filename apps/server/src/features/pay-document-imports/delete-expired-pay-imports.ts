import { formatDate } from '@relais/contracts';

import type { Job } from '../../jobs/job';
import { notifyUser, type NotificationContent } from '../notifications/notify-user';
import { deleteLockedImport } from './delete-pay-import';
import { selectPayImport } from './import-rows';

function buildExpiryNotification(period: string): NotificationContent {
  return {
    type: 'pay_import_expired',
    category: 'pay',
    path: '/staff/pay',
    texts: {
      fr: {
        title: 'Import de paie expiré',
        body: `Les pages non publiées (${formatDate('fr', period, 'monthYear')}) ont été supprimées. Importez-les à nouveau si besoin.`,
      },
      en: {
        title: 'Pay import expired',
        body: `The unpublished pages (${formatDate('en', period, 'monthYear')}) were deleted. Import them again if needed.`,
      },
    },
  };
}

export const deleteExpiredPayImportsJob: Job = {
  name: 'delete_expired_pay_imports',
  schedule: '0 2 * * *',
  async runJob({ database, clock }) {
    const currentTime = clock.getCurrentTime();
    const expiredImports = await database
      .selectFrom('payImports')
      .select(['id', 'staffId', 'period'])
      .where('expiresAt', '<=', currentTime.toISOString())
      .execute();
    for (const { id, staffId, period } of expiredImports) {
      await database.transaction().execute(async (transaction) => {
        await selectPayImport(transaction, id).forUpdate().execute();
        const itemCount = await deleteLockedImport(transaction, id);
        if (itemCount > 0)
          await notifyUser(transaction, staffId, buildExpiryNotification(period), currentTime);
      });
    }
  },
};
