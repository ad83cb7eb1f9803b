import type { Localized } from '@relais/contracts';
import type { ReactElement } from 'react';

import { Button, Column, Row, Text, useToasts } from '../../apps/mobile/src/design-system';
import { useSignIn } from '../../apps/mobile/src/features/auth/use-sign-in';
import { useFormats } from '../../apps/mobile/src/i18n/use-formats';
import { DEMO_EMAILS, DEMO_PASSWORD, type DemoAccount } from '../demo-accounts';

const TITLE: Localized<string> = { fr: 'Comptes de démonstration', en: 'Demo accounts' };
const LABELS: [DemoAccount, Localized<string>][] = [
  ['candidate', { fr: 'Candidate', en: 'Candidate' }],
  ['temp', { fr: 'Intérimaire', en: 'Temp worker' }],
  ['staff', { fr: 'Agence', en: 'Staff' }],
  ['administrator', { fr: 'Administrateur', en: 'Administrator' }],
  ['otherBranchStaff', { fr: 'Autre agence', en: 'Other branch' }],
];

export function DemoAccountPicker(): ReactElement {
  const { locale } = useFormats();
  const { showError } = useToasts();
  const signIn = useSignIn();
  return (
    <Column gap={8}>
      <Text variant="caption" color="onBrandSecondary" align="center">
        {TITLE[locale]}
      </Text>
      <Row gap={8} isWrapping>
        {LABELS.map(([account, label]) => (
          <Button
            key={account}
            variant="onBrand"
            isCompact
            isFlexible
            label={label[locale]}
            onPress={() =>
              void signIn({ email: DEMO_EMAILS[account], password: DEMO_PASSWORD }).catch(showError)
            }
          />
        ))}
      </Row>
    </Column>
  );
}
