import { signUpSchema } from '@relais/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FieldRow,
  FormScreen,
  FormTextField,
  PageHeading,
  useFormField,
  useSchemaForm,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useApiClient, useServices } from '../../runtime/use-services';
import { BranchField } from '../branches/branch-field';
import { ConsentField } from './consent-field';
import { NewPasswordField } from './new-password-field';
import { OnboardingHeader } from './onboarding-header';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { authSession, deviceName } = useServices();
  const { locale } = useFormats();
  const apiClient = useApiClient();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: {
      firstName: '',
      lastName: '',
      email: '',
      password: '',
      phone: '',
      postcode: '',
      branchId: '',
      hasConsented: false,
      locale,
    },
    async onSubmit(body) {
      await authSession.startSession(await apiClient.signUp({ body: { ...body, deviceName } }));
      router.push('/profile-setup', { withAnchor: true });
    },
  });
  const postcode = useWatch({ control: form.control, name: 'postcode' });

  return (
    <FormScreen
      form={form}
      header={<OnboardingHeader step={1} />}
      submitLabel={t('common:continue')}
    >
      <PageHeading title={t('signUp.title')} subtitle={t('signUp.subtitle')} />
      <FieldRow>
        <FormTextField
          form={form}
          name="firstName"
          kind="givenName"
          label={t('fields.firstName')}
          nextName="lastName"
        />
        <FormTextField
          form={form}
          name="lastName"
          kind="familyName"
          label={t('fields.lastName')}
          nextName="email"
        />
      </FieldRow>
      <FormTextField
        form={form}
        name="email"
        kind="email"
        label={t('fields.email')}
        nextName="password"
      />
      <NewPasswordField form={form} name="password" label={t('fields.password')} nextName="phone" />
      <FieldRow minWidths={[170, 120]}>
        <FormTextField
          form={form}
          name="phone"
          kind="phone"
          label={t('fields.phone')}
          nextName="postcode"
        />
        <FormTextField
          form={form}
          name="postcode"
          kind="postcode"
          label={t('fields.postcode')}
          enterKeyHint="done"
        />
      </FieldRow>
      <BranchField form={form} name="branchId" label={t('signUp.branch')} postcode={postcode} />
      <ConsentField {...useFormField(form, 'hasConsented')} />
    </FormScreen>
  );
}
