import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { fillField, pressButton, pressControl, selectOption } from '../user-actions';

let staff;
let worker;
beforeEach(async () => {
  [staff, worker] = [await server.createStaff(), await server.createTempWorker()];
});

async function openPayslip() {
  const payslip = await server.publishPayDocument(staff, worker);
  const device = await renderApp({ user: worker, path: `/pay-documents/${payslip.id}` });
  await screen.findByText('%PDF');
  return { device, payslip };
}

describe('pay slips', () => {
  it('AC11: a pay slip that staff publish for 2026-08 is listed and opens as a PDF', async () => {
    const staffDevice = await renderApp({
      user: staff,
      path: `/staff/pay/new?userId=${worker.id}`,
    });
    await selectOption('Période', 'Août 2026');
    staffDevice.filePicker.nextFiles = [
      { fileName: 'bulletin.pdf', content: await server.createPdf() },
    ];
    await pressButton(/^Fichier PDF/);
    await screen.findByText('bulletin.pdf');
    await pressButton('Publier et prévenir');
    await screen.findByText('Document publié.');

    await renderApp({ user: worker, path: '/pay' });
    await pressButton(/^Août/);

    expect(await screen.findByText('%PDF')).toBeOnTheScreen();
  });

  it('opens offline once it has been opened', async () => {
    const { device, payslip } = await openPayslip();
    await waitFor(() =>
      expect([...device.localStore.items.values()].join()).toContain('getPayDocument'),
    );
    device.network.setOnline(false);

    await renderApp({ device, path: `/pay-documents/${payslip.id}` });

    expect(await screen.findByText('%PDF')).toBeOnTheScreen();
  });

  it("deletes the phone's copy of a revoked pay slip", async () => {
    const { device, payslip } = await openPayslip();

    await staff.client.revokePayDocument({ params: { id: payslip.id } });

    await waitFor(() => expect(device.fileStore.contents.size).toBe(0));
  });

  it('shares every document as one ZIP file', async () => {
    await server.publishPayDocument(staff, worker);
    const device = await renderApp({ user: worker, path: '/pay' });

    await pressButton('Tout télécharger (ZIP)');

    await waitFor(() =>
      expect(device.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ fileName: 'documents-de-paie.zip' }),
      ),
    );
  });

  it('is revoked by staff after a confirmation', async () => {
    await server.publishPayDocument(staff, worker);
    await renderApp({ user: staff, path: '/staff/pay' });

    await pressButton('Retirer le document');
    await pressButton('Retirer le document');

    expect(await screen.findByText('Retiré')).toBeOnTheScreen();
  });
});

describe('certificates', () => {
  it('requests the missing certificate of an ended assignment', async () => {
    await server.createAssignment(worker, { startDate: '2026-10-01', endDate: '2026-10-30' });
    await renderApp({ user: worker, path: '/pay?tab=certificates' });

    await pressButton('Demander l’attestation');

    expect(await screen.findByText('Demandée le 8 janv.')).toBeOnTheScreen();
  });
});

describe('benefits', () => {
  it('opens the thread with the subject filled in', async () => {
    await server.createBenefit(staff, { title: 'Garantie Visale & Cie' });
    await renderApp({ user: worker });
    await pressButton('Avantages');

    await pressButton('Contacter mon agence');

    expect(await screen.findByLabelText('Votre message')).toHaveDisplayValue(
      'Objet : Garantie Visale & Cie',
    );
  });

  it('shows the hours that remain before a threshold', async () => {
    await server.createBenefit(staff, { category: 'health', thresholdHours: 414 });
    await renderApp({
      user: await server.createTempWorker({ workedMinutes: 14 * 60 }),
      path: '/benefits',
    });

    await pressControl('tab', 'Santé');

    expect(await screen.findByText('Encore 400 h')).toBeOnTheScreen();
  });

  it('lists a benefit that staff create', async () => {
    await renderApp({ user: staff, path: '/staff/benefits' });
    await pressButton('Nouvel avantage');
    await selectOption('Catégorie', 'Famille');
    await fillField('Titre', 'Garde d’enfants');
    await fillField('Résumé', 'Une garde à domicile.');
    await fillField('Conditions', 'Pendant une mission.');

    await pressButton('Enregistrer');

    expect(await screen.findByRole('button', { name: /Garde d’enfants/ })).toBeOnTheScreen();
  });
});
