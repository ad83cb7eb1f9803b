import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { pickDateTime, pressButton, pressControl } from '../user-actions';

const MALIK_PAGE = 'Matricule : 0412';

let staff;
let malik;
let lea;
beforeEach(async () => {
  staff = await server.createStaff();
  malik = await server.createTempWorker({ payrollNumber: '0412' });
  lea = await server.createTempWorker({
    payrollNumber: '0388',
    firstName: 'Léa',
    lastName: 'Garnier',
  });
});

const listPayDocuments = async (worker) =>
  (await worker.client.listPayDocuments({ query: {} })).items;

describe('bulk pay documents', () => {
  async function openImport(pageTexts) {
    const { id } = await server.importPayDocuments(staff, await server.createPdf({ pageTexts }));
    await renderApp({ user: staff, path: `/staff/pay/imports/${id}` });
  }

  async function publishImport(buttonName) {
    await pressButton(buttonName);
    await pressButton('Publier et prévenir');
  }

  it('splits one PDF and publishes each slip to its worker', async () => {
    const device = await renderApp({ user: staff, path: '/staff/pay' });
    await pressButton(/^Import groupé/);
    device.filePicker.nextFiles = [
      { fileName: 'paie.pdf', content: await server.createPayrollPdf([malik, lea]) },
    ];
    await pressButton('Choisir les PDF');
    await screen.findByText('Lecture des matricules…');
    await server.runQueuedJobs();

    await publishImport('Publier 2 bulletins');

    expect(await screen.findByText('2 documents publiés')).toBeOnTheScreen();
    expect(await listPayDocuments(lea)).toMatchObject([
      { period: '2026-12', netPayCents: 132_787 },
    ]);
  });

  it('names a refused file and continues with the others', async () => {
    const device = await renderApp({ user: staff, path: '/staff/pay/imports/new' });
    device.filePicker.nextFiles = [
      { fileName: 'photo.pdf', content: await server.createJpeg() },
      { fileName: '0412.pdf', content: await server.createPdf() },
    ];
    await pressButton('Choisir les PDF');
    await screen.findByText('photo.pdf');

    await pressButton('Continuer avec 1 fichier');

    expect(await screen.findByText('Lecture des matricules…')).toBeOnTheScreen();
  });

  it('makes one import after a lost response and a retry', async () => {
    const device = await renderApp({ user: staff, path: '/staff/pay/imports/new' });
    device.filePicker.nextFiles = [{ fileName: '0412.pdf', content: await server.createPdf() }];
    device.network.dropResponses('POST /v1/staff/pay-document-imports');
    await pressButton('Choisir les PDF');
    await screen.findByRole('button', { name: 'Réessayer' });

    device.network.setServerReachable(true);
    await pressButton('Réessayer');

    await screen.findByText('Lecture des matricules…');
    expect((await staff.client.listPayImports()).items).toHaveLength(1);
  });

  it('publishes an unmatched page to the worker chosen while viewing it', async () => {
    await openImport(['Scan']);
    await pressButton(/^Voir paie.pdf/);
    await screen.findByText('%PDF');
    await pressButton('Choisir un intérimaire');
    await pressButton(/Léa Garnier/);
    await screen.findByText('Léa Garnier · Matricule 0388');
    await pressButton('Fermer');

    await publishImport('Publier 1 bulletin');

    await screen.findByText('1 document publié');
    expect(await listPayDocuments(lea)).toHaveLength(1);
  });

  it('attaches a page to the previous slip after naming its worker', async () => {
    await openImport([MALIK_PAGE, 'Page 2']);
    await pressButton(/^Joindre au précédent,/);
    await screen.findByText(/à la suite du document «\sMalik Diallo\s»/);

    await pressButton('Joindre au précédent');

    expect(await screen.findByText(/p\.\s1–2/)).toBeOnTheScreen();
  });

  it('keeps an unknown number on screen after the publication', async () => {
    await openImport([MALIK_PAGE, 'Matricule : 0999']);

    await publishImport('Publier 1 bulletin');

    await screen.findByText('1 document publié');
    expect(screen.getByText('Matricule 0999 inconnu dans vos agences')).toBeOnTheScreen();
  });

  it('reopens an unfinished import from Pay and cancels it', async () => {
    await server.importPayDocuments(staff);
    await renderApp({ user: staff, path: '/staff/pay' });
    await pressButton(/^Bulletins de décembre 2026/);
    await pressButton('Annuler l’import');
    await screen.findByText('Garder l’import');

    await pressButton('Annuler l’import');

    await screen.findByRole('button', { name: /^Import groupé/ });
    expect(await server.listTableRows('payImports')).toHaveLength(0);
  });
});

describe('hours import', () => {
  async function uploadTable(content) {
    const device = await renderApp({ user: staff, path: '/staff/time-entries' });
    await pressButton('Importer un relevé');
    device.filePicker.nextFiles = [{ fileName: 'heures.csv', content }];
    await pressButton('Choisir le fichier');
    await screen.findByText('Vérification des lignes…');
    await server.runQueuedJobs();
  }

  it('names the line, column and value of a refused row', async () => {
    await uploadTable(server.createHoursCsv('412;31/02/2027;8h;16h;60'));

    expect(await screen.findByText(/Ligne 2 · Date\s: «\s31\/02\/2027\s»/)).toBeOnTheScreen();
  });

  it('records the accepted rows on confirmation', async () => {
    await uploadTable(
      server.createHoursCsv('412;07/01/2027;8h;16h;60', '999;07/01/2027;8h;16h;60'),
    );

    await pressButton('Enregistrer 1 ligne');

    await screen.findByText('1 ligne enregistrée');
    expect(await server.listTableRows('timeEntries')).toMatchObject([
      { userId: malik.id, workedMinutes: 420 },
    ]);
  });

  it('says why a file is refused', async () => {
    await uploadTable(server.createHoursCsv());

    expect(await screen.findByText('Il n’y a aucune ligne sous les en-têtes.')).toBeOnTheScreen();
  });
});

describe('downloads', () => {
  it.each([
    ['modele-releve-heures.xlsx', '/staff/time-entries/imports/new', 'Télécharger le modèle'],
    ['heures-validees-2027-01.xlsx', '/staff/pay/exports', /^Exporter\s: Heures validées/],
  ])('shares %s', async (fileName, path, buttonName) => {
    await server.createTimeEntry(malik.assignment);
    const device = await renderApp({ user: staff, path });

    await pressButton(buttonName);

    await waitFor(() =>
      expect(device.sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ fileName })),
    );
  });
});

describe('bulk extension', () => {
  async function reviewExtension() {
    await server.createValidDocuments(malik);
    await server.createValidDocuments(lea, { identity: '2027-02-10' });
    await renderApp({ user: staff, path: '/staff/assignments' });
    await pressButton('Prolonger des missions');
    await pressButton('Tout choisir');
    await pickDateTime('Nouvelle date de fin', '2027-02-26');
    await pressButton('Vérifier les dossiers');
    await screen.findByText(/Non valable à cette date\s: Pièce d’identité/);
  }

  const getEndDate = async (worker) =>
    (await worker.client.getAssignment({ params: worker.assignment })).endDate;

  it('leaves out an assignment whose document warning is not confirmed', async () => {
    await reviewExtension();

    await pressButton('Prolonger 1 mission');

    await screen.findByText('1 mission prolongée.');
    expect([await getEndDate(malik), await getEndDate(lea)]).toEqual(['2027-02-26', '2027-01-29']);
  });

  it('extends an assignment whose document warning is confirmed', async () => {
    await reviewExtension();
    await pressControl('checkbox', /^Prolonger malgré tout/);

    await pressButton('Prolonger 2 missions');

    await screen.findByText('2 missions prolongées.');
    expect(await getEndDate(lea)).toBe('2027-02-26');
  });
});
