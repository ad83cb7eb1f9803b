import { screen, waitFor } from '@testing-library/react-native';

import { importFiles, listPendingDocuments, sendPhotographedPages } from '../document-actions';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

const COMMIT_REQUEST = 'POST /v1/documents';

let candidate;
let device;

beforeEach(async () => {
  candidate = await server.createCandidate();
  device = await renderApp({ user: candidate, path: '/documents' });
  await pressButton(/^RIB/);
});

function listUploadRequests() {
  return device.network.requests.filter((request) => request.startsWith('PUT /v1/files'));
}

/** The page number of each upload request, in the order sent. */
function listUploadedPageNumbers() {
  const distinctRequests = [...new Set(listUploadRequests())];
  return listUploadRequests().map((request) => distinctRequests.indexOf(request) + 1);
}

function listQueuedFiles() {
  return [...device.fileStore.contents.keys()].filter((uri) => uri.includes('/queue/'));
}

function answerCommits(status, body) {
  device.network.interceptRequest = async (request, sendRequest) =>
    request === COMMIT_REQUEST ? new nodeGlobals.Response(body, { status }) : sendRequest();
}

async function waitUntilRetriesEnd() {
  await waitFor(() => expect(device.clock.waitForDuration).toHaveBeenCalledWith(9000));
  await screen.findByText('En attente d’envoi');
}

async function retryUntilSent() {
  device.network.setServerReachable(true);
  await pressButton('Réessayer');
  await screen.findByText('En vérification');
}

async function sendRefusedFile() {
  await importFiles(device, { fileName: 'rib.pdf', content: '<html></html>' });
  await pressButton('Envoyer le fichier');
  await screen.findByText('Envoi impossible');
}

describe('a temporary failure', () => {
  it.each([408, 429, 503])('with status %i is retried three times with backoff', async (status) => {
    answerCommits(status, JSON.stringify({ status, code: 'internal_error', detail: 'Injected' }));

    await sendPhotographedPages(1);
    await waitUntilRetriesEnd();

    expect(device.clock.waitForDuration.mock.calls).toEqual([[1000], [3000], [9000]]);
    expect(device.network.requests.filter((request) => request === COMMIT_REQUEST)).toHaveLength(4);
  });

  it('keeps the item when a captive portal answers 200 with HTML', async () => {
    answerCommits(200, '<html>Wi-Fi</html>');

    await sendPhotographedPages(1);
    await waitUntilRetriesEnd();

    expect(listQueuedFiles()).toHaveLength(1);
  });

  it('on page 3 of 4 shows staff nothing, and resumes from page 3', async () => {
    device.network.interceptRequest = async (_request, sendRequest) => {
      if (listUploadedPageNumbers().includes(3)) throw new TypeError('Network request failed');
      return sendRequest();
    };
    await sendPhotographedPages(4);
    await waitUntilRetriesEnd();
    expect(await listPendingDocuments()).toEqual([]);

    await retryUntilSent();

    expect(listUploadedPageNumbers()).toEqual([1, 2, 3, 3, 3, 3, 3, 4]);
  });

  it('creates one version when every response to the commit is lost', async () => {
    device.network.dropResponses(COMMIT_REQUEST);

    await sendPhotographedPages(1);
    await waitFor(() => expect(device.clock.waitForDuration).toHaveBeenCalledWith(9000));

    expect(await server.listStoredDocumentTypes()).toEqual(['bank']);
  });

  it('uploads the pages again after the server deleted them at 7 days', async () => {
    answerCommits(502, 'Bad Gateway');
    await sendPhotographedPages(2);
    await waitUntilRetriesEnd();
    await server.deleteUncommittedFiles();

    await retryUntilSent();

    expect((await server.getDocumentRow(candidate, 'bank')).latestVersion.files).toHaveLength(2);
  });
});

it('refreshes an expired access token and sends the item', async () => {
  server.testServer.clock.advanceTime({ days: 1 });

  await sendPhotographedPages(1);

  expect(await screen.findByText('En vérification')).toBeOnTheScreen();
  expect(device.network.requests).toContain('POST /v1/auth/refresh');
});

it('keeps the pages on screen and no file on disk when the item cannot be saved', async () => {
  const { setItem } = device.localStore;
  device.localStore.setItem = (key, value) =>
    key.startsWith('upload-queue') ? Promise.reject(new Error('Disk full')) : setItem(key, value);

  await sendPhotographedPages(1);
  await screen.findByRole('alert');

  expect(screen.getByText('Vérifiez la photo')).toBeOnTheScreen();
  expect(listQueuedFiles()).toEqual([]);
});

describe('a refused item', () => {
  it('shows its cause and keeps its file', async () => {
    await sendRefusedFile();

    expect(screen.getByText(/Ce format n’est pas accepté/)).toBeOnTheScreen();
    expect(listQueuedFiles()).toHaveLength(1);
  });

  it('does not block the next item', async () => {
    await sendRefusedFile();
    await pressButton('Retour');
    await pressButton(/^Carte Vitale/);

    await sendPhotographedPages(1);

    expect(await screen.findByText('En vérification')).toBeOnTheScreen();
  });

  it('is replaced by a new capture of the same document', async () => {
    await sendRefusedFile();

    await sendPhotographedPages(1);

    expect(await screen.findByText('En vérification')).toBeOnTheScreen();
  });

  it('is deleted with its file when the user discards it', async () => {
    await sendRefusedFile();

    await pressButton('Abandonner');
    await pressButton('Abandonner l’envoi');

    expect(await screen.findByText('Manquant')).toBeOnTheScreen();
    expect(listQueuedFiles()).toEqual([]);
  });
});
