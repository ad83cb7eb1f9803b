import { CONTRACT_TYPES, offerFormSchema, SECTORS, type StaffOffer } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FieldRow,
  FormDateTimeField,
  FormScreen,
  FormSelectField,
  FormTextField,
  Section,
  useFormField,
  useSchemaForm,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { useCurrentUser } from '../../../runtime/use-services';
import { CommuneField } from '../../communes/commune-field';
import { MinimumWageWarning } from './minimum-wage-warning';
import { useOfferFormValues, type OfferFormOutput } from './use-offer-form-values';

const FIELD_MIN_WIDTHS = [200, 200];

interface OfferFormProps {
  title: string;
  submitLabel: string;
  /** The offer whose fields fill the form. */
  offer?: StaffOffer;
  canChooseBranch?: boolean;
  onSubmit: (fields: OfferFormOutput) => Promise<void>;
}

export function OfferForm({
  offer,
  canChooseBranch,
  onSubmit,
  ...screenProps
}: OfferFormProps): ReactElement {
  const { t } = useTranslation(['offersStaff', 'offers', 'sectors']);
  const { today } = useFormats();
  const { staffBranches } = useCurrentUser();
  const form = useSchemaForm({
    schema: offerFormSchema,
    defaultValues: useOfferFormValues(offer),
    onSubmit,
  });
  const payText = useWatch({ control: form.control, name: 'payMinCents' });
  const sectorOptions = SECTORS.map((value) => ({ value, label: t(`sectors:${value}`) }));
  const contractOptions = CONTRACT_TYPES.map((value) => ({
    value,
    label: t(`offers:contractTypes.${value}`),
  }));
  const branchOptions = staffBranches.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormScreen {...screenProps} form={form}>
      <Section title={t('sections.job')}>
        <FormTextField
          form={form}
          name="title"
          label={t('fields.title')}
          hint={t('fields.titleHint')}
          nextName="clientName"
        />
        <FieldRow minWidths={FIELD_MIN_WIDTHS}>
          <FormTextField form={form} name="clientName" kind="name" label={t('fields.clientName')} />
          <CommuneField {...useFormField(form, 'communeCode')} initialName={offer?.city} />
        </FieldRow>
        <FieldRow minWidths={FIELD_MIN_WIDTHS}>
          <FormSelectField
            form={form}
            name="sector"
            label={t('fields.sector')}
            options={sectorOptions}
          />
          <FormSelectField
            form={form}
            name="contractType"
            label={t('fields.contractType')}
            options={contractOptions}
          />
        </FieldRow>
        {canChooseBranch && branchOptions.length > 1 && (
          <FormSelectField
            form={form}
            name="branchId"
            label={t('fields.branch')}
            options={branchOptions}
          />
        )}
      </Section>
      <Section title={t('sections.terms')}>
        <FieldRow minWidths={FIELD_MIN_WIDTHS}>
          <FormTextField
            form={form}
            name="payMinCents"
            kind="decimal"
            label={t('fields.payMin')}
            placeholder={t('offers:payUnknown')}
          />
          <FormTextField form={form} name="payMaxCents" kind="decimal" label={t('fields.payMax')} />
        </FieldRow>
        <MinimumWageWarning payText={payText} />
        <FieldRow minWidths={FIELD_MIN_WIDTHS}>
          <FormTextField
            form={form}
            name="weeklyMinutes"
            kind="decimal"
            label={t('fields.weeklyHours')}
          />
          <FormDateTimeField
            form={form}
            name="startDate"
            label={t('fields.startDate')}
            placeholder={t('offers:startsNow')}
            minimumDate={today}
            isClearable
          />
        </FieldRow>
      </Section>
      <Section title={t('sections.content')}>
        <FormTextField
          form={form}
          name="description"
          kind="multiline"
          label={t('fields.description')}
        />
        <FormTextField
          form={form}
          name="requirements"
          kind="multiline"
          label={t('fields.requirements')}
          hint={t('fields.requirementsHint')}
        />
      </Section>
    </FormScreen>
  );
}
