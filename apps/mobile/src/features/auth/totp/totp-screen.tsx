import { totpFormSchema, type Credentials, type TotpEnrolment } from '@relais/contracts';
import { usePreventRemove } from 'expo-router/react-navigation';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Column,
  FormSubmitButton,
  FormTextField,
  IconText,
  IconTile,
  PageHeading,
  Screen,
  ScreenScrollView,
  Text,
  useSchemaForm,
} from '../../../design-system';
import { useServices } from '../../../runtime/use-services';
import { useSignIn } from '../use-sign-in';
import { QrCode } from './qr-code';

export interface TotpChallenge {
  credentials: Credentials;
  /** Present until the user has confirmed a secret. */
  enrolment?: TotpEnrolment;
}

function EnrolmentCard({ enrolment: { secret, uri } }: { enrolment: TotpEnrolment }): ReactElement {
  const { t } = useTranslation('totp');
  const { links } = useServices();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  return (
    <Card>
      <QrCode text={uri} label={t('qrCode')} />
      <Button
        isCompact
        variant="tonal"
        icon={ExternalLink}
        label={t('openApp')}
        onPress={() => void links.openUrl(uri).catch(() => setHasOpenFailed(true))}
      />
      {hasOpenFailed && <Banner tone="warning" message={t('noApp')} />}
      <Column gap={2}>
        <Text variant="label" color="textSecondary" align="center">
          {t('keyHint')}
        </Text>
        <Text selectable variant="labelStrong" align="center">
          {secret.replace(/.{4}(?!$)/g, '$& ')}
        </Text>
      </Column>
    </Card>
  );
}

/** A step of the sign-in screen, not a route, so that the password never enters a URL. */
export function TotpScreen({
  challenge: { credentials, enrolment },
  onBack,
}: {
  challenge: TotpChallenge;
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation(['totp', 'auth']);
  const signIn = useSignIn();
  const step = enrolment ? 'enrolment' : 'verification';
  const form = useSchemaForm({
    schema: totpFormSchema,
    defaultValues: { totpCode: '' },
    onSubmit: ({ totpCode }) => signIn({ ...credentials, totpCode }),
  });
  // Android's back button and the iOS back gesture return to the password step.
  usePreventRemove(true, onBack);

  return (
    <Screen onBack={onBack} footer={<FormSubmitButton form={form} label={t(`${step}.submit`)} />}>
      <ScreenScrollView gap={16}>
        {!enrolment && <IconTile icon={ShieldCheck} size="large" />}
        <PageHeading title={t(`${step}.title`)} subtitle={t(`${step}.subtitle`)} />
        {enrolment && <EnrolmentCard enrolment={enrolment} />}
        <FormTextField
          form={form}
          name="totpCode"
          kind="code"
          label={t('auth:fields.code')}
          autoFocus={!enrolment}
          isLast
        />
        {!enrolment && <IconText text={t('lostPhone')} />}
      </ScreenScrollView>
    </Screen>
  );
}
