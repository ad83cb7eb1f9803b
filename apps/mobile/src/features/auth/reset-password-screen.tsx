import { resetPasswordSchema } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  FormTextField,
  IconTile,
  PageHeading,
  useSchemaForm,
  useToasts,
} from '../../design-system';
import { useApiClient } from '../../runtime/use-services';
import { NewPasswordField } from './new-password-field';
import { ResendCodeButton } from './resend-code-button';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { showSuccess } = useToasts();
  const apiClient = useApiClient();
  const form = useSchemaForm({
    schema: resetPasswordSchema,
    defaultValues: { email, code: '', password: '', phone: '' },
    async onSubmit(body) {
      await apiClient.resetPassword({ body });
      showSuccess(t('resetPassword.done'));
      router.dismissTo({ pathname: '/sign-in', params: { email } });
    },
  });
  // The server asks for the phone number only when the account's email is unverified.
  const { errors, dirtyFields } = form.formState;
  const isPhoneNeeded = errors.phone !== undefined || dirtyFields.phone === true;

  return (
    <FormScreen
      form={form}
      submitLabel={t('resetPassword.submit')}
      secondaryAction={
        <ResendCodeButton sendCode={() => apiClient.requestPasswordReset({ body: { email } })} />
      }
    >
      <IconTile icon={MailOpen} size="large" />
      <PageHeading
        title={t('resetPassword.title')}
        subtitle={t('resetPassword.subtitle', { email })}
      />
      <FormTextField
        form={form}
        name="code"
        kind="code"
        label={t('fields.code')}
        nextName="password"
      />
      <NewPasswordField form={form} name="password" label={t('fields.newPassword')} isLast />
      {isPhoneNeeded && (
        <FormTextField
          form={form}
          name="phone"
          kind="phone"
          label={t('fields.phone')}
          autoFocus
          isLast
        />
      )}
    </FormScreen>
  );
}
