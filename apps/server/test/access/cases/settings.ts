import { decodeJwt } from 'jose';

import { TEST_PASSWORD } from '../../fixtures';
import { allowSignedIn } from '../expected-statuses';

export const accessCases = {
  changePassword: {
    expected: allowSignedIn(204),
    createInput: () => ({ body: { currentPassword: TEST_PASSWORD, newPassword: 'Nouveau2027' } }),
  },
  listAuthSessions: { expected: allowSignedIn(200) },
  deleteAuthSession: {
    expected: { ...allowSignedIn(404), owner: 204 },
    createInput: ({ owner }) => ({ params: { id: decodeJwt(owner.authResult.accessToken).sid } }),
  },
};
