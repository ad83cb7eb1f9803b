import { defineCaptures } from '../support/captures';
import { fillField, getControl, pressButton } from '../support/open-app';

const NEW_CV = { account: 'candidate', path: '/cv-builder' };
const SAVED_CV = { account: 'marie', path: '/cv-builder' };

export const cvBuilderCaptures = defineCaptures('cv-builder', [
  { name: 'entry', account: 'candidate', path: '/cv', isState: true },
  { name: 'entry-with-cv', account: 'temp', path: '/cv', isState: true },
  { ...NEW_CV, name: 'new', hasQueryStates: true },
  { ...SAVED_CV, name: 'saved', isState: true },
  {
    ...SAVED_CV,
    name: 'skills',
    isState: true,
    interact: (page) => getControl(page, 'checkbox', 'Permis B').scrollIntoViewIfNeeded(),
  },
  {
    ...SAVED_CV,
    name: 'experience-sheet',
    interact: (page) => pressButton(page, /^Conducteur de ligne/),
  },
  {
    ...NEW_CV,
    name: 'experience-invalid',
    isState: true,
    async interact(page) {
      await pressButton(page, /^Ajouter une expérience/);
      await fillField(page, 'Poste', 'Комірник');
      await fillField(page, 'Début', '13/24');
      await pressButton(page, 'Ajouter');
      await page.getByText('Ce champ est obligatoire.').waitFor();
    },
  },
  {
    ...NEW_CV,
    name: 'education-sheet',
    isState: true,
    interact: (page) => pressButton(page, /^Ajouter une formation/),
  },
  {
    ...NEW_CV,
    name: 'qualification-sheet',
    isState: true,
    interact: (page) => pressButton(page, 'Ajouter une qualification'),
  },
  {
    ...NEW_CV,
    name: 'language-sheet',
    isState: true,
    interact: (page) => pressButton(page, 'Ajouter une langue'),
  },
  {
    name: 'result',
    account: 'lucas',
    path: '/cv-builder',
    async interact(page) {
      await pressButton(page, 'Enregistrer mon CV');
      await getControl(page, 'button', 'Terminer').waitFor();
    },
  },
  {
    ...SAVED_CV,
    name: 'remove-sheet',
    isState: true,
    async interact(page) {
      await pressButton(page, /^Conducteur de ligne/);
      await pressButton(page, 'Retirer du CV');
    },
  },
]);
