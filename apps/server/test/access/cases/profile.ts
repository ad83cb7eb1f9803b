import { buildProfileRequest, buildSignUpRequest } from '../../fixtures';
import { allowWorkers } from '../expected-statuses';

export const accessCases = {
  getProfile: { expected: allowWorkers(200) },
  updateProfile: {
    expected: allowWorkers(200),
    createInput: () => ({ body: buildProfileRequest() }),
  },
  updateContactDetails: {
    expected: allowWorkers(200),
    createInput: () => ({ body: buildSignUpRequest() }),
  },
};
