import { requestDeletionSchema } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  FormSubmitButton,
  FormTextField,
  ListCard,
  Screen,
  ScreenScrollView,
  Section,
  Text,
  useSchemaForm,
  useToasts,
} from '../../design-system';
import { useApiClient, useServices } from '../../runtime/use-services';
import { DataExportRow } from './data-export-row';

export function RequestDeletionScreen(): ReactElement {
  const { t } = useTranslation(['personalData', 'auth']);
  const { authSession } = useServices();
  const { showSuccess } = useToasts();
  const apiClient = useApiClient();
  const form = useSchemaForm({
    schema: requestDeletionSchema,
    defaultValues: { password: '' },
    async onSubmit(body) {
      await apiClient.requestDeletion({ body });
      await authSession.signOut();
      showSuccess(t('form.done'));
    },
  });

  return (
    <Screen
      title={t('delete')}
      footer={<FormSubmitButton form={form} variant="danger" label={t('form.submit')} />}
    >
      <ScreenScrollView gap={16}>
        <Section title={t('form.exportTitle')}>
          <Text color="textSecondary">{t('form.exportMessage')}</Text>
          <ListCard>
            <DataExportRow />
          </ListCard>
        </Section>
        <Section title={t('form.passwordTitle')}>
          <FormTextField
            form={form}
            name="password"
            kind="password"
            label={t('auth:fields.password')}
          />
          <Banner tone="warning" message={t('form.warning')} />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
