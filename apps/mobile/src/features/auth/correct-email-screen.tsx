import { correctEmailSchema } from '@relais/contracts';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../api';
import {
  FormScreen,
  FormTextField,
  IconTile,
  PageHeading,
  useSchemaForm,
  useToasts,
} from '../../design-system';
import { navigateBack } from '../../navigation/navigate-back';
import { useCurrentUser } from '../../runtime/use-services';

export function CorrectEmailScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { email } = useCurrentUser();
  const { showSuccess } = useToasts();
  const correctEmail = useApiMutation('correctEmail');
  const form = useSchemaForm({
    schema: correctEmailSchema,
    defaultValues: { email, password: '' },
    async onSubmit(body) {
      await correctEmail.mutateAsync({ body });
      showSuccess(t('codeResent'));
      navigateBack();
    },
  });

  return (
    <FormScreen form={form} submitLabel={t('forgotPassword.submit')}>
      <IconTile icon={AtSign} size="large" />
      <PageHeading title={t('correctEmail.title')} subtitle={t('correctEmail.subtitle')} />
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
    </FormScreen>
  );
}
