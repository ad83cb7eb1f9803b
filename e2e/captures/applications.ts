import { defineCaptures } from '../support/captures';
import { pickFiles, pressButton } from '../support/open-app';

const HTML_FILE = {
  name: 'Mon CV.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('<html></html>'),
};

function createApplicationPath(status) {
  return async ({ client }) => {
    const { items } = await client.listApplications({ query: {} });
    return `/applications/${items.find((application) => application.status === status).id}`;
  };
}

export const applicationsCaptures = defineCaptures('applications', [
  { name: 'list', account: 'sofia', path: '/applications', hasQueryStates: true },
  { name: 'list-empty', account: 'emma', path: '/applications', isState: true },
  { name: 'list-long-title', account: 'marie', path: '/applications', isState: true },
  {
    name: 'viewed',
    route: '/applications/[id]',
    account: 'sofia',
    path: createApplicationPath('viewed'),
    hasQueryStates: true,
  },
  { name: 'interview', account: 'sofia', path: createApplicationPath('interview'), isState: true },
  { name: 'accepted', account: 'julien', path: createApplicationPath('accepted'), isState: true },
  { name: 'rejected', account: 'sofia', path: createApplicationPath('rejected'), isState: true },
  {
    name: 'withdraw-sheet',
    account: 'sofia',
    path: createApplicationPath('viewed'),
    isState: true,
    interact: (page) => pressButton(page, 'Retirer ma candidature'),
  },
  { name: 'cv', account: 'sofia', path: '/cv', hasQueryStates: true },
  { name: 'cv-empty', account: 'emma', path: '/cv', isState: true },
  {
    name: 'cv-queued',
    account: 'sofia',
    path: '/cv',
    isState: true,
    async interact(page) {
      await page.context().setOffline(true);
      await pickFiles(page, 'Importer un nouveau CV', [HTML_FILE]);
      await page.getByText('En attente d’envoi').waitFor();
    },
  },
  {
    name: 'cv-refused',
    account: 'emma',
    path: '/cv',
    isState: true,
    async interact(page) {
      await pickFiles(page, 'Importer mon CV', [HTML_FILE]);
      await page.getByText(/Ce format n’est pas accepté/).waitFor();
    },
  },
  {
    name: 'cv-discard-sheet',
    account: 'sofia',
    path: '/cv',
    isState: true,
    async interact(page) {
      await page.context().setOffline(true);
      await pickFiles(page, 'Importer un nouveau CV', [HTML_FILE]);
      await pressButton(page, 'Abandonner');
    },
  },
  {
    name: 'cv-viewer',
    account: 'sofia',
    route: '/files/[id]',
    hasQueryStates: true,
    async path({ client }) {
      const { id, fileName, contentType } = (await client.listCvs()).items[0].file;
      return `/files/${id}?${new URLSearchParams({ fileName, contentType })}`;
    },
  },
]);

const INBOX = { account: 'staff', path: '/staff/applications' };

export const applicationsStaffCaptures = defineCaptures('applications-staff', [
  { ...INBOX, name: 'inbox', hasQueryStates: true },
  { ...INBOX, name: 'inbox-closed', path: '/staff/applications?state=closed', isState: true },
  {
    name: 'inbox-empty',
    account: 'otherBranchStaff',
    path: '/staff/applications?state=closed',
    isState: true,
  },
  {
    ...INBOX,
    name: 'detail',
    route: '/staff/applications/[id]',
    hasQueryStates: true,
    path: async ({ client }) =>
      `/staff/applications/${(await client.listStaffApplications({ query: {} })).items[0].id}`,
  },
  {
    ...INBOX,
    name: 'interview-sheet',
    isState: true,
    interact: (page) => pressButton(page, 'Reporter'),
  },
  {
    ...INBOX,
    name: 'accept-sheet',
    isState: true,
    interact: (page) => pressButton(page, 'Accepter'),
  },
  {
    ...INBOX,
    name: 'reject-sheet',
    isState: true,
    interact: (page) => pressButton(page, 'Refuser'),
  },
]);
