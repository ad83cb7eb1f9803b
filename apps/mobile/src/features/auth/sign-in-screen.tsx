import { isRetryableError, signInSchema } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, type ReactElement } from 'react';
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
import { useSignIn } from './use-sign-in';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { email } = useLocalSearchParams<{ email?: string }>();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: useSignIn(),
  });
  const { setValue } = form;
  const submitButtonProps = isRetryableError(form.submitError)
    ? { label: t('common:retry'), icon: RefreshCw }
    : { label: t('signIn.submit') };

  // A password reset returns here with its address.
  useEffect(() => {
    if (email) setValue('email', email);
  }, [email, setValue]);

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
        <Row>
          <TextLink
            label={t('forgotPassword.title')}
            onPress={() =>
              router.push({
                pathname: '/forgot-password',
                params: { email: form.getValues('email') },
              })
            }
          />
        </Row>
      </ScreenScrollView>
    </Screen>
  );
}
