import { DEMO_PASSWORD } from '../../dev/demo-accounts';
import { fillField, getControl, openApp, pressButton } from './open-app';

/** Creates an account at the Lyon branch, saves the default profile, and ends on Home. */
export async function signUp(page, { firstName, lastName, email }) {
  await openApp(page);
  await pressButton(page, 'Créer mon compte');
  await fillField(page, 'Prénom', firstName);
  await fillField(page, 'Nom', lastName);
  await fillField(page, 'Adresse e-mail', email);
  await fillField(page, 'Mot de passe', DEMO_PASSWORD);
  await fillField(page, 'Téléphone', '06 39 98 50 12');
  await fillField(page, 'Code postal', '69003');
  await pressButton(page, 'Votre agence, Choisir');
  await getControl(page, 'radio', /Lyon Part-Dieu/).click();
  await getControl(page, 'checkbox', /J’accepte/).click();
  await pressButton(page, 'Continuer');
  await pressButton(page, 'Enregistrer mon profil');
  await getControl(page, 'tab', 'Accueil').waitFor();
}
