import { SECTORS } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FieldRow,
  FormSelectField,
  FormTextField,
  Section,
  type SchemaForm,
} from '../../../design-system';
import { MinimumWageWarning } from '../../offers/staff/minimum-wage-warning';
import type { AssignmentFormValues } from './assignment-form-values';
import { UsualHoursFields } from './usual-hours-fields';

export const FIELD_PAIR_MIN_WIDTHS = [220, 220];

export function AssignmentDetailFields({
  form,
}: {
  form: SchemaForm<AssignmentFormValues>;
}): ReactElement {
  const { t } = useTranslation(['assignmentsStaff', 'sectors']);
  const payText = useWatch({ control: form.control, name: 'hourlyRateCents' });
  const sectorOptions = SECTORS.map((value) => ({ value, label: t(`sectors:${value}`) }));

  return (
    <>
      <Section title={t('job')}>
        <FieldRow minWidths={FIELD_PAIR_MIN_WIDTHS}>
          <FormTextField
            form={form}
            name="jobTitle"
            label={t('fields.jobTitle')}
            nextName="clientName"
          />
          <FormTextField
            form={form}
            name="clientName"
            kind="name"
            label={t('fields.clientName')}
            nextName="hourlyRateCents"
          />
        </FieldRow>
        <FieldRow minWidths={FIELD_PAIR_MIN_WIDTHS}>
          <FormTextField
            form={form}
            name="hourlyRateCents"
            kind="decimal"
            label={t('fields.hourlyRateCents')}
          />
          <FormSelectField
            form={form}
            name="sector"
            label={t('fields.sector')}
            options={sectorOptions}
          />
        </FieldRow>
        <MinimumWageWarning payText={payText} />
      </Section>
      <UsualHoursFields form={form} />
      <Section title={t('onSite')} accessory={t('optional')}>
        <FieldRow minWidths={FIELD_PAIR_MIN_WIDTHS}>
          <FormTextField form={form} name="address" label={t('fields.address')} nextName="city" />
          <FormTextField
            form={form}
            name="city"
            kind="name"
            label={t('fields.city')}
            nextName="contactName"
          />
        </FieldRow>
        <FieldRow minWidths={FIELD_PAIR_MIN_WIDTHS}>
          <FormTextField
            form={form}
            name="contactName"
            kind="name"
            label={t('fields.contactName')}
            nextName="contactPhone"
          />
          <FormTextField
            form={form}
            name="contactPhone"
            kind="phone"
            autoComplete="off"
            label={t('fields.contactPhone')}
          />
        </FieldRow>
        <FormTextField
          form={form}
          name="instructions"
          kind="multiline"
          label={t('fields.instructions')}
        />
      </Section>
    </>
  );
}
