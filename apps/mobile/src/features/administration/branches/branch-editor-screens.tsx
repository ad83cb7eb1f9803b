import {
  BRANCH_TIME_ZONES,
  branchFieldsSchema,
  formatPhoneNumber,
  type BranchFields,
} from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery, useRequestId } from '../../../api';
import {
  FieldRow,
  FormScreen,
  FormSelectField,
  FormTextField,
  QueryGate,
  useFormField,
  useSchemaForm,
  useToasts,
} from '../../../design-system';
import { navigateBack } from '../../../navigation/navigate-back';
import { CommuneField } from '../../communes/commune-field';
import { AFTERNOON_PERIOD, MORNING_PERIOD, OpeningHoursEditor } from './opening-hours-editor';

const NEW_BRANCH_FIELDS: BranchFields = {
  name: '',
  address: '',
  communeCode: '',
  phone: '',
  timeZone: 'Europe/Paris',
  openingHours: [1, 2, 3, 4, 5].flatMap((isoWeekday) => [
    { isoWeekday, ...MORNING_PERIOD },
    { isoWeekday, ...AFTERNOON_PERIOD },
  ]),
};

function BranchForm({
  title,
  branch,
}: {
  title: string;
  branch: BranchFields & { id: string; city?: string };
}): ReactElement {
  const { t } = useTranslation(['administration', 'auth', 'common']);
  const { showSuccess } = useToasts();
  const saveBranch = useApiMutation('saveBranch');
  const { id, city, name, address, communeCode, phone, timeZone, openingHours } = branch;
  const form = useSchemaForm({
    schema: branchFieldsSchema,
    defaultValues: {
      name,
      address,
      communeCode,
      phone: formatPhoneNumber(phone),
      timeZone,
      openingHours,
    },
    async onSubmit(body) {
      await saveBranch.mutateAsync({ params: { id }, body });
      showSuccess(t('branches.saved'));
      navigateBack();
    },
  });

  return (
    <FormScreen form={form} title={title} submitLabel={t('common:save')}>
      <FormTextField
        form={form}
        name="name"
        kind="name"
        label={t('branches.name')}
        nextName="address"
      />
      <FieldRow minWidths={[220, 220]}>
        <FormTextField form={form} name="address" label={t('branches.address')} />
        <CommuneField {...useFormField(form, 'communeCode')} initialName={city} />
      </FieldRow>
      <FieldRow minWidths={[220, 220]}>
        <FormTextField
          form={form}
          name="phone"
          kind="phone"
          autoComplete="off"
          label={t('auth:fields.phone')}
        />
        <FormSelectField
          form={form}
          name="timeZone"
          label={t('branches.timeZone')}
          options={BRANCH_TIME_ZONES.map((value) => ({
            value,
            label: t(`branches.timeZones.${value}`),
          }))}
        />
      </FieldRow>
      <OpeningHoursEditor form={form} />
    </FormScreen>
  );
}

export function NewBranchScreen(): ReactElement {
  const { t } = useTranslation('administration');
  return (
    <BranchForm
      title={t('branches.create')}
      branch={{ ...NEW_BRANCH_FIELDS, id: useRequestId().requestId }}
    />
  );
}

export function EditBranchScreen(): ReactElement {
  const title = useTranslation('administration').t('branches.editTitle');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useApiQuery('getBranch', { params: { id } })} title={title}>
      {(branch) => <BranchForm title={title} branch={branch} />}
    </QueryGate>
  );
}
