import { publishChange } from '../../live-events/publish-change';
import type { Services } from '../../services';
import { getSearchAlert } from './list-search-alerts';

export function deleteSearchAlert(
  { database }: Services,
  userId: string,
  alertId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { id } = await getSearchAlert(transaction, userId, alertId);
    await transaction.deleteFrom('searchAlerts').where('id', '=', id).execute();
    await publishChange(transaction, { topics: ['search_alerts'], userId });
  });
}
