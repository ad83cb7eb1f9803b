import { contactDetailsSchema, formatPhoneNumber } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../api';
import { FormScreen, FormTextField, useSchemaForm } from '../../design-system';
import { navigateBack } from '../../navigation/navigate-back';
import { useCurrentUser } from '../../runtime/use-services';

export function ContactDetailsScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const { firstName, lastName, phone, postcode } = useCurrentUser();
  const updateContactDetails = useApiMutation('updateContactDetails');
  const form = useSchemaForm({
    schema: contactDetailsSchema,
    defaultValues: {
      firstName,
      lastName,
      phone: formatPhoneNumber(phone ?? ''),
      postcode: postcode ?? '',
    },
    async onSubmit(body) {
      await updateContactDetails.mutateAsync({ body });
      navigateBack();
    },
  });

  return (
    <FormScreen form={form} title={t('contactDetails')} submitLabel={t('common:save')}>
      <FormTextField
        form={form}
        name="firstName"
        kind="givenName"
        label={t('auth:fields.firstName')}
        nextName="lastName"
      />
      <FormTextField
        form={form}
        name="lastName"
        kind="familyName"
        label={t('auth:fields.lastName')}
        hint={t('nameHint')}
        nextName="phone"
      />
      <FormTextField
        form={form}
        name="phone"
        kind="phone"
        label={t('auth:fields.phone')}
        nextName="postcode"
      />
      <FormTextField
        form={form}
        name="postcode"
        kind="postcode"
        label={t('auth:fields.postcode')}
        isLast
      />
    </FormScreen>
  );
}
