import { changePasswordSchema } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../api';
import { Banner, FormScreen, FormTextField, useSchemaForm, useToasts } from '../../design-system';
import { navigateBack } from '../../navigation/navigate-back';
import { NewPasswordField } from '../auth/new-password-field';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const { showSuccess } = useToasts();
  const changePassword = useApiMutation('changePassword');
  const form = useSchemaForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(body) {
      await changePassword.mutateAsync({ body });
      showSuccess(t('password.done'));
      navigateBack();
    },
  });

  return (
    <FormScreen form={form} title={t('password.title')} submitLabel={t('common:save')}>
      <FormTextField
        form={form}
        name="currentPassword"
        kind="password"
        label={t('password.current')}
        nextName="newPassword"
      />
      <NewPasswordField
        form={form}
        name="newPassword"
        label={t('auth:fields.newPassword')}
        isLast
      />
      <Banner tone="info" message={t('password.notice')} />
    </FormScreen>
  );
}
