import { screen } from '@testing-library/react-native';

import { pressButton } from './user-actions';

/** Opens the camera, takes photos and stops at their review. */
export async function photographPages(pageCount, cameraButtonName = 'Prendre en photo') {
  await pressButton(cameraButtonName);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    await pressButton('Prendre la photo');
    await screen.findByRole('button', { name: `Page ${pageNumber}` });
  }
  // The fourth photo opens the review by itself.
  if (pageCount < 4) await pressButton('Terminer');
}

export async function sendPhotographedPages(pageCount) {
  await photographPages(pageCount);
  await pressButton(/^Envoyer/);
}

/** `files` are `{fileName, content, contentType?}`. */
export async function importFiles(device, ...files) {
  device.filePicker.nextFiles = files;
  await pressButton('Importer un fichier');
  await pressButton(/^Mes fichiers/);
}

/** The versions that the staff of the default branch have to review. */
export async function listPendingDocuments() {
  const staff = await server.createStaff();
  return (await staff.client.listStaffDocuments({ query: {} })).items;
}
