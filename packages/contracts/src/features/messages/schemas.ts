import { boolean, object, string, type InferType } from 'yup';

import { createTextSchema, uuidSchema } from '../../validation/fields';
import { personSummarySchema } from '../auth';
import { storedFileSchema } from '../files';

export const MAX_MESSAGE_LENGTH = 4000;

export const sendMessageSchema = object({
  id: uuidSchema.required(),
  fileId: uuidSchema,
  text: createTextSchema(MAX_MESSAGE_LENGTH).when('fileId', ([fileId], schema) =>
    fileId ? schema : schema.required(),
  ),
});
export type SendMessageRequest = InferType<typeof sendMessageSchema>;

export const messageSchema = object({
  id: string().required(),
  isFromStaff: boolean().required(),
  senderFirstName: string().required(),
  text: string().nullable().defined(),
  file: storedFileSchema.nullable().defined(),
  sentAt: string().required(),
  readAt: string().nullable().defined(),
});
export type Message = InferType<typeof messageSchema>;

/** `id` is the id of the person who writes with the branch. */
export const messageThreadSchema = personSummarySchema.shape({
  isUnanswered: boolean().required(),
  lastMessageAt: string().required(),
  /** The start of the last message, or its file name. */
  preview: string().required(),
});
export type MessageThread = InferType<typeof messageThreadSchema>;
