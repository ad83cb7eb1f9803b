import { inviteStaffSchema, type InviteStaffRequest } from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery, useRequestId } from '../../../api';
import {
  FieldRow,
  FormScreen,
  FormTextField,
  ListCard,
  QueryGate,
  SwitchRow,
  useFormField,
  useSchemaForm,
  useToasts,
} from '../../../design-system';
import { navigateBack } from '../../../navigation/navigate-back';
import { useCurrentUser } from '../../../runtime/use-services';
import { StaffBranchesField } from './staff-branches-field';

interface StaffFormProps {
  title: string;
  submitLabel: string;
  isEmailEditable?: boolean;
  defaultValues: InviteStaffRequest;
  onSubmit: (values: InviteStaffRequest) => Promise<unknown>;
}

function StaffForm({
  isEmailEditable,
  defaultValues,
  onSubmit,
  ...screenProps
}: StaffFormProps): ReactElement {
  const { t } = useTranslation(['administration', 'auth']);
  const form = useSchemaForm({
    schema: inviteStaffSchema,
    defaultValues,
    onSubmit: (values) => onSubmit(values).then(navigateBack),
  });
  const { value: isAdministrator, onChange: setIsAdministrator } = useFormField(
    form,
    'isAdministrator',
  );

  return (
    <FormScreen {...screenProps} form={form}>
      <FieldRow>
        <FormTextField
          form={form}
          name="firstName"
          kind="name"
          label={t('auth:fields.firstName')}
          nextName="lastName"
        />
        <FormTextField
          form={form}
          name="lastName"
          kind="name"
          label={t('auth:fields.lastName')}
          nextName={isEmailEditable ? 'email' : undefined}
        />
      </FieldRow>
      {isEmailEditable && (
        <FormTextField
          form={form}
          name="email"
          kind="email"
          autoComplete="off"
          label={t('auth:fields.email')}
        />
      )}
      <StaffBranchesField {...useFormField(form, 'branchIds')} />
      <ListCard>
        <SwitchRow
          title={t('staff.administrator')}
          subtitle={t('staff.administratorHint')}
          isOn={isAdministrator}
          onChange={setIsAdministrator}
        />
      </ListCard>
    </FormScreen>
  );
}

export function InviteStaffScreen(): ReactElement {
  const { t } = useTranslation('administration', { keyPrefix: 'staff' });
  const { showSuccess } = useToasts();
  const { requestId: id } = useRequestId();
  const { branchId } = useCurrentUser();
  const inviteStaffMember = useApiMutation('inviteStaffMember');
  return (
    <StaffForm
      isEmailEditable
      title={t('invite')}
      submitLabel={t('sendInvitation')}
      defaultValues={{
        id,
        firstName: '',
        lastName: '',
        email: '',
        branchIds: [branchId],
        isAdministrator: false,
      }}
      onSubmit={(body) =>
        inviteStaffMember.mutateAsync({ body }).then(() => showSuccess(t('invitationSent')))
      }
    />
  );
}

export function EditStaffScreen(): ReactElement {
  const { t } = useTranslation(['administration', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const updateStaffMember = useApiMutation('updateStaffMember');
  return (
    <QueryGate
      query={useApiQuery('getStaffMember', { params: { id } })}
      title={t('staff.editTitle')}
    >
      {({ firstName, lastName, email, isAdministrator, staffBranches }) => (
        <StaffForm
          title={t('staff.editTitle')}
          submitLabel={t('common:save')}
          defaultValues={{
            id,
            firstName,
            lastName,
            email,
            isAdministrator,
            branchIds: staffBranches.map((branch) => branch.id),
          }}
          onSubmit={(body) => updateStaffMember.mutateAsync({ params: { id }, body })}
        />
      )}
    </QueryGate>
  );
}
