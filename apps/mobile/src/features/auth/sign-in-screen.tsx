import {
  credentialsSchema,
  hasErrorCode,
  isRetryableError,
  type Credentials,
} from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormSubmitButton,
  FormTextField,
  LogoTile,
  PageHeading,
  Row,
  Screen,
  ScreenScrollView,
  TextLink,
  useSchemaForm,
} from '../../design-system';
import { useApiClient } from '../../runtime/use-services';
import { TotpScreen, type TotpChallenge } from './totp/totp-screen';
import { useSignIn } from './use-sign-in';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { email } = useLocalSearchParams<{ email?: string }>();
  const apiClient = useApiClient();
  const signIn = useSignIn();
  const [challenge, setChallenge] = useState<TotpChallenge>();

  async function submitCredentials(credentials: Credentials): Promise<void> {
    try {
      await signIn(credentials);
    } catch (error) {
      if (hasErrorCode(error, 'totp_required')) return setChallenge({ credentials });
      if (!hasErrorCode(error, 'totp_enrolment_required')) throw error;
      const enrolment = await apiClient.startTotpEnrolment({ body: credentials });
      setChallenge({ credentials, enrolment });
    }
  }

  const form = useSchemaForm({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: submitCredentials,
  });
  const { setValue } = form;
  const submitButtonProps = isRetryableError(form.submitError)
    ? { label: t('common:retry'), icon: RefreshCw }
    : { label: t('signIn.submit') };

  // A password reset returns here with its address.
  useEffect(() => {
    if (email) setValue('email', email);
  }, [email, setValue]);

  if (challenge) return <TotpScreen challenge={challenge} onBack={() => setChallenge(undefined)} />;

  const footer = (
    <>
      <FormSubmitButton form={form} {...submitButtonProps} />
      <Button
        variant="text"
        label={t('signIn.signUp')}
        onPress={() => router.replace('/sign-up')}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScreenScrollView gap={16}>
        <LogoTile size={64} />
        <PageHeading title={t('signIn.title')} subtitle={t('signIn.subtitle')} />
        <FormTextField
          form={form}
          name="email"
          kind="email"
          label={t('fields.email')}
          nextName="password"
        />
        <FormTextField
          form={form}
          name="password"
          kind="password"
          label={t('fields.password')}
          isLast
        />
        <Row justify="space-between" isWrapping style={{ columnGap: 16, rowGap: 24 }}>
          <TextLink
            label={t('forgotPassword.title')}
            onPress={() =>
              router.push({
                pathname: '/forgot-password',
                params: { email: form.getValues('email') },
              })
            }
          />
          <TextLink
            label={t('invitation.link')}
            onPress={() => router.push('/accept-invitation')}
          />
        </Row>
      </ScreenScrollView>
    </Screen>
  );
}
