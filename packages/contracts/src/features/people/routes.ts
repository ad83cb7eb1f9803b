import { createPageSchema, idParamsSchema } from '../../api/common-schemas';
import { defineRoute } from '../../api/route';
import {
  peopleQuerySchema,
  personListItemSchema,
  personRecordsSchema,
  personSchema,
  updatePersonSchema,
} from './schemas';

export type PeopleErrorCode = 'payroll_number_taken' | 'user_purged';

export const peopleRoutes = {
  listPeople: defineRoute({
    method: 'GET',
    path: '/v1/staff/users',
    summary: "Search the branches' people by name, phone number, email or payroll number",
    allowedRoles: ['staff'],
    topics: ['users'],
    query: peopleQuerySchema,
    response: createPageSchema(personListItemSchema),
  }),
  getPerson: defineRoute({
    method: 'GET',
    path: '/v1/staff/users/:id',
    summary: "Get a person's contact details and profile",
    allowedRoles: ['staff'],
    topics: ['users', 'messages'],
    params: idParamsSchema,
    response: personSchema,
  }),
  getPersonRecords: defineRoute({
    method: 'GET',
    path: '/v1/staff/users/:id/records',
    summary: "Get a person's CV, documents and applications",
    allowedRoles: ['staff'],
    topics: ['applications', 'cvs', 'documents', 'users'],
    params: idParamsSchema,
    response: personRecordsSchema,
  }),
  updatePerson: defineRoute({
    method: 'PATCH',
    path: '/v1/staff/users/:id',
    summary: "Set a person's payroll number",
    allowedRoles: ['staff'],
    topics: ['users'],
    params: idParamsSchema,
    body: updatePersonSchema,
    response: personSchema,
  }),
};
