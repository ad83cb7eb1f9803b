import { requestPasswordResetSchema } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../api';
import {
  FormSubmitButton,
  FormTextField,
  IconTile,
  PageHeading,
  Screen,
  ScreenScrollView,
  useSchemaForm,
} from '../../design-system';

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const requestPasswordReset = useApiMutation('requestPasswordReset');
  const form = useSchemaForm({
    schema: requestPasswordResetSchema,
    defaultValues: { email },
    async onSubmit(body) {
      await requestPasswordReset.mutateAsync({ body });
      router.push({ pathname: '/reset-password', params: body });
    },
  });

  return (
    <Screen footer={<FormSubmitButton form={form} label={t('forgotPassword.submit')} />}>
      <ScreenScrollView gap={16}>
        <IconTile icon={KeyRound} size="large" />
        <PageHeading title={t('forgotPassword.title')} subtitle={t('forgotPassword.subtitle')} />
        <FormTextField form={form} name="email" kind="email" label={t('fields.email')} isLast />
      </ScreenScrollView>
    </Screen>
  );
}
