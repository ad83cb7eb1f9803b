import type { Assignment, OfferTerms } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery, useRequestId } from '../../../api';
import {
  FieldRow,
  FormDateTimeField,
  FormScreen,
  IconText,
  QueryGate,
  useFormField,
  useSchemaForm,
  useToasts,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { PersonField } from '../../people/staff/person-field';
import { AssignmentDetailFields, FIELD_PAIR_MIN_WIDTHS } from './assignment-detail-fields';
import { assignmentFormSchema, buildAssignmentFormValues } from './assignment-form-values';
import { DocumentProblemSheet, isDocumentWarning } from './document-problem-sheet';

type SearchParams = { userId?: string; applicationId?: string };

function convertOffer(offer: OfferTerms): Partial<Assignment> {
  return {
    jobTitle: offer.title,
    sector: offer.sector,
    city: offer.city,
    clientName: offer.clientName ?? undefined,
    startDate: offer.startDate ?? undefined,
    hourlyRateCents: offer.payMinCents ?? undefined,
  };
}

function NewAssignmentForm({ offer }: { offer?: OfferTerms }): ReactElement {
  const { t } = useTranslation('assignmentsStaff');
  const { locale } = useFormats();
  const { showSuccess } = useToasts();
  const { userId = '', applicationId } = useLocalSearchParams<SearchParams>();
  const { requestId } = useRequestId();
  const createAssignment = useApiMutation('createAssignment');
  const form = useSchemaForm({
    schema: assignmentFormSchema,
    defaultValues: buildAssignmentFormValues(locale, userId, offer ? convertOffer(offer) : {}),
    async onSubmit(fields) {
      const { id, user } = await createAssignment.mutateAsync({
        body: {
          ...fields,
          id: requestId,
          applicationId: fields.userId === userId ? applicationId : undefined,
          hasConfirmedDocumentWarning: isDocumentWarning(createAssignment.error),
        },
      });
      showSuccess(t('created', { firstName: user.firstName }));
      router.replace(`/staff/assignments/${id}`);
    },
  });
  const person = useFormField(form, 'userId');
  const startDate = useWatch({ control: form.control, name: 'startDate' });

  return (
    <FormScreen form={form} title={t('newTitle')} submitLabel={t('create')}>
      <PersonField
        value={person.value}
        onChange={person.onChange}
        errorMessage={person.errorMessage}
      />
      <IconText text={t('conversionHint')} />
      <FieldRow minWidths={FIELD_PAIR_MIN_WIDTHS}>
        <FormDateTimeField form={form} name="startDate" label={t('fields.startDate')} />
        <FormDateTimeField
          form={form}
          name="endDate"
          label={t('fields.endDate')}
          minimumDate={startDate}
        />
      </FieldRow>
      <AssignmentDetailFields form={form} />
      <DocumentProblemSheet
        error={createAssignment.error}
        userId={person.value}
        onConfirmWarning={form.submitForm}
        onClose={createAssignment.reset}
      />
    </FormScreen>
  );
}

export function NewAssignmentScreen(): ReactElement {
  const { t } = useTranslation('assignmentsStaff');
  const { applicationId: id = '' } = useLocalSearchParams<SearchParams>();
  const applicationQuery = useApiQuery(
    'getStaffApplication',
    { params: { id } },
    { isEnabled: id !== '' },
  );
  if (!id) return <NewAssignmentForm />;
  return (
    <QueryGate query={applicationQuery} title={t('newTitle')}>
      {({ offer }) => <NewAssignmentForm offer={offer} />}
    </QueryGate>
  );
}
