import {
  addCalendarDays,
  estimateWorkedMinutes,
  getWeekStart,
  isCountedTimeEntry,
  sumWorkedMinutes,
  type SubmitTimeEntryRequest,
  type TimeEntry,
  type Timesheet,
} from '@relais/contracts';

import { useApiQuery } from '../../api';
import type { QueryState } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import type { QueueItem } from '../../offline/queue-item';
import { useQueuedItems } from '../../offline/use-upload-queue';

/** `queueItem` is set until the server has the entry. */
export type LocalTimeEntry = TimeEntry & { queueItem?: QueueItem };

export interface LocalTimesheet extends Timesheet {
  timeEntries: LocalTimeEntry[];
}

function convertQueueItem(
  queueItem: QueueItem<SubmitTimeEntryRequest>,
  { assignments }: Timesheet,
): LocalTimeEntry {
  const { body } = queueItem;
  return {
    ...body,
    queueItem,
    workedMinutes: estimateWorkedMinutes(body),
    hourlyRateCents: assignments.find(({ id }) => id === body.assignmentId)?.hourlyRateCents ?? 0,
    status: queueItem.status === 'failed' ? 'rejected' : 'submitted',
    reason: null,
    originalShift: null,
    version: 1,
  };
}

function mergeQueueItems(
  timesheet: Timesheet,
  queueItems: QueueItem<SubmitTimeEntryRequest>[],
): LocalTimesheet {
  const unsentItems = queueItems
    .filter(({ body }) => getWeekStart(body.workDate) === timesheet.weekStart)
    .filter((item) => !timesheet.timeEntries.some(({ id }) => id === item.id));
  const replacedIds = unsentItems
    .filter(({ status }) => status !== 'failed')
    .map(({ body }) => body.replacedTimeEntryId);
  const timeEntries = [
    ...timesheet.timeEntries,
    ...unsentItems.map((item) => convertQueueItem(item, timesheet)),
  ].filter(({ id }) => !replacedIds.includes(id));
  return {
    ...timesheet,
    timeEntries,
    workedMinutes: sumWorkedMinutes(timeEntries.filter(isCountedTimeEntry)),
  };
}

/** The user's week, with the entries that are still in the upload queue. */
export function useTimesheet(weekStart: string): QueryState<LocalTimesheet> {
  const nextWeekStart = addCalendarDays(getWeekStart(useFormats().today), 7);
  // Caching next week lets the user enter Monday's hours without a connection.
  useApiQuery('getTimesheet', { query: { weekStart: nextWeekStart } });
  const { data, error, dataUpdatedAt, refetch } = useApiQuery('getTimesheet', {
    query: { weekStart },
  });
  const queueItems = useQueuedItems('submitTimeEntry');
  return { data: data && mergeQueueItems(data, queueItems), error, dataUpdatedAt, refetch };
}
