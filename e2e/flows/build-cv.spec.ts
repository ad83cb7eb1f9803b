import { expect, test } from '@playwright/test';

import { fillField, getControl, pressButton } from '../support/open-app';
import { signUp } from '../support/sign-up';

test('a new candidate builds a CV from an offer and applies with it', async ({ page }) => {
  await signUp(page, { firstName: 'Łukasz', lastName: 'Şahin', email: 'lukasz@example.com' });
  await getControl(page, 'tab', 'Offres').click();
  await pressButton(page, /^Préparateur de commandes.*\d\d\sh/);
  await pressButton(page, 'Postuler');

  await test.step('the candidate fills in the CV form', async () => {
    await pressButton(page, 'Créer mon CV');
    await fillField(page, 'Métier recherché', 'Préparateur de commandes');
    await pressButton(page, /^Ajouter une expérience/);
    await fillField(page, 'Poste', 'Magasinier');
    await fillField(page, 'Entreprise', 'Brico Rhône');
    await fillField(page, 'Début', '3/2024');
    await pressButton(page, 'Ajouter');
    await pressButton(page, /CACES R489 cat. 3/);
    await pressButton(page, 'Enregistrer mon CV');
  });

  await pressButton(page, 'Revenir à l’offre');
  await pressButton(page, 'Postuler');
  await pressButton(page, 'Suivre ma candidature');
  await expect(page.getByText('CV_Łukasz_Şahin.pdf')).toBeVisible();
});
