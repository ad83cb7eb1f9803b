import { defineCaptures } from '../support/captures';
import { fillField, pressButton } from '../support/open-app';

async function getThreadId({ client }, firstName) {
  const { items } = await client.listMessageThreads({ query: {} });
  return items.find((thread) => thread.firstName === firstName).id;
}

export const messagesCaptures = defineCaptures('messages', [
  { name: 'thread', account: 'temp', path: '/messages', hasQueryStates: true },
  {
    name: 'thread-empty',
    account: 'emma',
    path: '/messages?subject=Garantie Visale',
    isState: true,
  },
  {
    name: 'attachment-sheet',
    account: 'nabil',
    path: '/messages',
    isState: true,
    interact: (page) => pressButton(page, 'Joindre un fichier'),
  },
  {
    name: 'thread-queued',
    account: 'nabil',
    path: '/messages',
    isState: true,
    async interact(page) {
      await page.context().setOffline(true);
      await fillField(page, 'Votre message', 'Je passe les chercher demain.');
      await pressButton(page, 'Envoyer');
      await page.getByText('En attente d’envoi').waitFor();
    },
  },
  {
    name: 'staff-inbox',
    route: '/staff/messages',
    account: 'staff',
    path: async (session) => `/staff/messages?selectedId=${await getThreadId(session, 'Sofia')}`,
    hasQueryStates: true,
  },
  {
    name: 'staff-inbox-empty',
    account: 'otherBranchStaff',
    path: '/staff/messages',
    isState: true,
  },
  {
    name: 'staff-thread',
    route: '/staff/messages/[id]',
    hasQueryStates: true,
    account: 'staff',
    path: async (session) => `/staff/messages/${await getThreadId(session, 'Marie-Clémentine')}`,
  },
  {
    name: 'staff-person-sheet',
    account: 'staff',
    path: '/staff/messages',
    isState: true,
    interact: (page) => pressButton(page, 'Nouveau message'),
  },
]);
