import { verifyEmailSchema } from '@relais/contracts';
import { router } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../api';
import {
  Button,
  FormSubmitButton,
  FormTextField,
  IconTile,
  PageHeading,
  Row,
  Screen,
  ScreenScrollView,
  SuccessScreen,
  TextLink,
  useSchemaForm,
} from '../../design-system';
import { navigateBack } from '../../navigation/navigate-back';
import { useApiClient, useCurrentUser } from '../../runtime/use-services';
import { ResendCodeButton } from './resend-code-button';

export function VerifyEmailScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { email, isEmailVerified } = useCurrentUser();
  const apiClient = useApiClient();
  const verifyEmail = useApiMutation('verifyEmail');
  const form = useSchemaForm({
    schema: verifyEmailSchema,
    defaultValues: { code: '' },
    onSubmit: (body) => verifyEmail.mutateAsync({ body }),
  });

  if (isEmailVerified || verifyEmail.isSuccess) {
    return (
      <SuccessScreen
        title={t('verifyEmail.doneTitle')}
        message={t('verifyEmail.doneMessage', { email })}
        actions={<Button variant="accent" label={t('common:continue')} onPress={navigateBack} />}
      />
    );
  }

  const footer = (
    <>
      <FormSubmitButton form={form} label={t('verifyEmail.submit')} />
      <ResendCodeButton sendCode={apiClient.resendVerificationEmail} />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScreenScrollView gap={16}>
        <IconTile icon={MailOpen} size="large" />
        <PageHeading
          title={t('verifyEmail.title')}
          subtitle={t('verifyEmail.subtitle', { email })}
        />
        <FormTextField
          form={form}
          name="code"
          kind="code"
          label={t('fields.code')}
          hint={t('verifyEmail.hint')}
          isLast
        />
        <Row>
          <TextLink
            icon={PencilLine}
            label={t('correctEmail.title')}
            onPress={() => router.push('/correct-email')}
          />
        </Row>
      </ScreenScrollView>
    </Screen>
  );
}
