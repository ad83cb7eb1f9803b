import { defineRoute, WORKER_ROLES } from '../../api/route';
import { userSchema } from '../auth';
import { contactDetailsSchema, profileSchema, updateProfileSchema } from './schemas';

export const profileRoutes = {
  getProfile: defineRoute({
    method: 'GET',
    path: '/v1/me/profile',
    summary: "Get the user's job preferences",
    allowedRoles: WORKER_ROLES,
    topics: ['account'],
    response: profileSchema,
  }),
  updateProfile: defineRoute({
    method: 'PUT',
    path: '/v1/me/profile',
    summary: "Replace the user's job preferences",
    allowedRoles: WORKER_ROLES,
    topics: ['account', 'offers'],
    body: updateProfileSchema,
    response: profileSchema,
  }),
  updateContactDetails: defineRoute({
    method: 'PUT',
    path: '/v1/me/contact-details',
    summary: "Replace the user's name, phone number and postcode",
    allowedRoles: WORKER_ROLES,
    topics: ['account', 'offers'],
    body: contactDetailsSchema,
    response: userSchema,
  }),
};
