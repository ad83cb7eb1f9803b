import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import {
  createAdministrator,
  createCandidate,
  createClient,
  getEmailedCode,
  getSentMails,
  inviteStaffMember,
  signInUser,
  testServer,
} from '../../../test/fixtures';

const CREDENTIALS = { email: 'nora@example.com', password: 'Bienvenue2027' };

let administrator;
let params;
let invitation;
beforeEach(async () => {
  administrator = await createAdministrator();
  params = { id: (await inviteStaffMember(administrator)).id };
  invitation = await getEmailedCode(CREDENTIALS.email);
});

function acceptInvitation(proof) {
  return createClient().acceptInvitation({ body: { ...CREDENTIALS, ...proof } });
}

it('sets the password with the emailed code', async () => {
  await acceptInvitation({ code: invitation.code });

  expect((await signInUser(CREDENTIALS)).authResult.user).toMatchObject({
    role: 'staff',
    isAdministrator: false,
  });
});

it('sets the password on the page of the emailed link', async () => {
  await fetch(invitation.url, {
    method: 'POST',
    body: new URLSearchParams({ password: CREDENTIALS.password }),
  });

  expect((await signInUser(CREDENTIALS)).authResult.user.id).toBe(params.id);
});

it.each([
  ['was used', () => acceptInvitation({ code: invitation.code })],
  ['has expired', () => testServer.clock.advanceTime({ days: 8 })],
  ['was sent again', () => administrator.client.resendInvitation({ params })],
  ['belongs to a deactivated user', () => administrator.client.deactivateStaffMember({ params })],
])('rejects an invitation that %s', async (_name, invalidateInvitation) => {
  await invalidateInvitation();

  await expect(acceptInvitation({ linkToken: invitation.linkToken })).rejects.toMatchObject({
    code: 'link_invalid',
  });
});

it('sends one mail for a repeated request', async () => {
  await inviteStaffMember(administrator, params);

  expect(await getSentMails(CREDENTIALS.email)).toHaveLength(1);
});

it('sends no invitation to an active staff member', async () => {
  await expect(
    administrator.client.resendInvitation({ params: { id: administrator.id } }),
  ).rejects.toMatchObject({ code: 'invitation_not_pending' });
});

it("rejects a candidate's email", async () => {
  const { email } = await createCandidate();

  await expect(inviteStaffMember(administrator, { email })).rejects.toMatchObject({
    code: 'email_taken',
  });
});

it.each([
  ['too_few', []],
  ['unknown_branch', [randomUUID()]],
])('reports %s on branchIds', async (code, branchIds) => {
  await expect(
    inviteStaffMember(administrator, { email: 'marc@example.com', branchIds }),
  ).rejects.toMatchObject({ fieldErrors: [{ path: 'branchIds', code }] });
});
