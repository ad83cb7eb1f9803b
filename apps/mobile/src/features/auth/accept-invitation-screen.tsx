import { resetPasswordSchema } from '@relais/contracts';
import { router } from 'expo-router';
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

export function AcceptInvitationScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { showSuccess } = useToasts();
  const apiClient = useApiClient();
  const form = useSchemaForm({
    schema: resetPasswordSchema,
    defaultValues: { email: '', code: '', password: '' },
    async onSubmit(body) {
      await apiClient.acceptInvitation({ body });
      showSuccess(t('invitation.done'));
      router.dismissTo({ pathname: '/sign-in', params: { email: body.email } });
    },
  });

  return (
    <FormScreen form={form} submitLabel={t('invitation.submit')}>
      <IconTile icon={MailOpen} size="large" />
      <PageHeading title={t('invitation.title')} subtitle={t('invitation.subtitle')} />
      <FormTextField
        form={form}
        name="email"
        kind="email"
        label={t('fields.email')}
        nextName="code"
      />
      <FormTextField
        form={form}
        name="code"
        kind="code"
        label={t('fields.code')}
        nextName="password"
      />
      <NewPasswordField form={form} name="password" label={t('fields.newPassword')} isLast />
    </FormScreen>
  );
}
