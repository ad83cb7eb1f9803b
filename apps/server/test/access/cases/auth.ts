import { buildSignUpRequest, createClient, getEmailedCode, testServer } from '../../fixtures';
import { allowEveryone, allowSignedIn, allowWorkers } from '../expected-statuses';

async function markUnverified(user) {
  await testServer.database
    .updateTable('users')
    .set({ emailVerifiedAt: null })
    .where('id', '=', user.id)
    .execute();
}

const createRefreshTokenInput = ({ owner }) => ({
  body: { refreshToken: owner.authResult.refreshToken },
});

export const accessCases = {
  signUp: { expected: allowEveryone(201), createInput: () => ({ body: buildSignUpRequest() }) },
  signIn: {
    expected: allowEveryone(200),
    createInput: ({ owner }) => ({ body: { email: owner.email, password: owner.password } }),
  },
  refreshTokens: { expected: allowEveryone(200), createInput: createRefreshTokenInput },
  signOut: { expected: allowEveryone(204), createInput: createRefreshTokenInput },
  getMe: { expected: allowSignedIn(200) },
  updateLocale: { expected: allowSignedIn(204), createInput: () => ({ body: { locale: 'en' } }) },
  verifyEmail: {
    expected: { ...allowWorkers(422), owner: 204 },
    async createInput({ owner }) {
      await markUnverified(owner);
      await owner.client.resendVerificationEmail();
      return { body: await getEmailedCode(owner.email) };
    },
  },
  resendVerificationEmail: {
    expected: allowWorkers(204),
    createInput: ({ caller }) => markUnverified(caller),
  },
  correctEmail: {
    expected: allowWorkers(204),
    async createInput({ caller }) {
      await markUnverified(caller);
      return { body: { email: 'corrected@example.com', password: caller.password } };
    },
  },
  requestPasswordReset: {
    expected: allowEveryone(204),
    createInput: ({ owner }) => ({ body: { email: owner.email } }),
  },
  resetPassword: {
    expected: allowEveryone(204),
    async createInput({ owner }) {
      await createClient().requestPasswordReset({ body: { email: owner.email } });
      const { linkToken } = await getEmailedCode(owner.email);
      return { body: { linkToken, password: 'Nouveau2027' } };
    },
  },
};
