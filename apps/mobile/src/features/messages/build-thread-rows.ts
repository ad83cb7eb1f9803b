import type { Message } from '@relais/contracts';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { QueueItem } from '../../offline/queue-item';

const MAX_GROUP_GAP_MINUTES = 5;

export interface ThreadRow extends Message {
  isOutgoing: boolean;
  startsDay: boolean;
  /** The last of consecutive messages from one sender; it carries the time and the receipt. */
  endsGroup: boolean;
  /** Set while the message is unsent. */
  queueItem?: QueueItem;
}

type ThreadMessage = Message & Pick<ThreadRow, 'queueItem'>;

function convertQueueItem(
  queueItem: QueueItem<{ text?: string }>,
  isFromStaff: boolean,
): ThreadMessage {
  const { id, body, files, createdAt } = queueItem;
  return {
    id,
    isFromStaff,
    senderFirstName: '',
    text: body.text ?? null,
    file: files[0] ?? null,
    sentAt: createdAt,
    readAt: null,
    queueItem,
  };
}

function continuesGroup(message: ThreadMessage, nextMessage: ThreadMessage): boolean {
  const isSameSender =
    message.isFromStaff === nextMessage.isFromStaff &&
    message.senderFirstName === nextMessage.senderFirstName;
  return (
    isSameSender &&
    !message.queueItem &&
    differenceInMinutes(nextMessage.sentAt, message.sentAt) < MAX_GROUP_GAP_MINUTES
  );
}

/** Returns the server's messages (given newest first), then the unsent ones, oldest first. */
export function buildThreadRows(
  sentMessages: Message[],
  queueItems: QueueItem<{ text?: string }>[],
  isStaff: boolean,
): ThreadRow[] {
  const unsentItems = queueItems.filter((item) => !sentMessages.some(({ id }) => id === item.id));
  const messages: ThreadMessage[] = [...sentMessages]
    .reverse()
    .concat(unsentItems.map((item) => convertQueueItem(item, isStaff)));
  return messages.map((message, index) => {
    const [previousMessage, nextMessage] = [messages[index - 1], messages[index + 1]];
    return {
      ...message,
      isOutgoing: message.isFromStaff === isStaff,
      startsDay: !previousMessage || !isSameDay(previousMessage.sentAt, message.sentAt),
      endsGroup: !nextMessage || !continuesGroup(message, nextMessage),
    };
  });
}
