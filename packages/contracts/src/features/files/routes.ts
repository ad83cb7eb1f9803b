import { object } from 'yup';

import { idParamsSchema } from '../../api/common-schemas';
import { defineRoute, ROLES } from '../../api/route';
import { createEnumSchema, createTextSchema } from '../../validation/fields';
import { FILE_PURPOSES } from './file-rules';
import { storedFileSchema } from './schemas';

export type FilesErrorCode =
  | 'file_not_found'
  | 'file_too_large'
  | 'password_protected'
  | 'unreadable_file'
  | 'unsupported_type';

export const filesRoutes = {
  uploadFile: defineRoute({
    method: 'PUT',
    path: '/v1/files/:id',
    summary: 'Store one file; a later request attaches it to a record',
    allowedRoles: ROLES,
    topics: [],
    params: idParamsSchema,
    query: object({
      purpose: createEnumSchema(FILE_PURPOSES).required(),
      fileName: createTextSchema(255),
    }),
    body: 'multipart',
    response: storedFileSchema,
    successStatus: 201,
  }),
  getFileContent: defineRoute({
    method: 'GET',
    path: '/v1/files/:id/content',
    summary: 'Download a file',
    allowedRoles: ROLES,
    topics: [],
    params: idParamsSchema,
    response: 'binary',
  }),
};
