import type { Timestamp } from '../../database/column-types';

export interface MessagesTables {
  messages: {
    id: string;
    /** The person whose thread it is. */
    userId: string;
    senderId: string;
    text: string | null;
    fileId: string | null;
    sentAt: Timestamp;
    readAt: Timestamp | null;
  };
  /** One row a person who has a message: the staff inbox. */
  messageThreads: {
    userId: string;
    branchId: string;
    isUnanswered: boolean;
    lastMessageAt: Timestamp;
    preview: string;
  };
}
