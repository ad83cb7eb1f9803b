import { postcodeSchema } from '@relais/contracts';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import {
  PickerField,
  SelectField,
  useFormField,
  type FormFieldProps,
  type SelectFieldProps,
} from '../../design-system';
import { useIsOnline } from '../../offline/use-is-online';

interface BranchSelectProps extends Omit<SelectFieldProps<string>, 'options'> {
  /** Once it is complete, the nearest branch is listed first. */
  postcode?: string;
}

/** Chooses among all the agency's branches. */
export function BranchSelect({ postcode, ...fieldProps }: BranchSelectProps): ReactElement {
  const { t } = useTranslation(['branches', 'common']);
  const isOnline = useIsOnline();
  const query = { postcode: postcodeSchema.isValidSync(postcode) ? postcode : undefined };
  const { data, isError, refetch } = useApiQuery(
    'listBranches',
    { query },
    { keepsPreviousData: true, isTransient: true },
  );

  if (!data) {
    const stateProps =
      isError || !isOnline
        ? { errorMessage: t('listFailed') }
        : { placeholder: t('common:loading') };
    return (
      <PickerField
        label={fieldProps.label}
        valueText={undefined}
        onPress={() => void refetch()}
        {...stateProps}
      />
    );
  }
  const options = data.items.map(({ id, name, address, city }) => ({
    value: id,
    label: name,
    description: `${address}, ${city}`,
  }));
  return <SelectField {...fieldProps} options={options} />;
}

export function BranchField<Values extends FieldValues>({
  form,
  name,
  ...selectProps
}: FormFieldProps<Values> & Pick<BranchSelectProps, 'label' | 'postcode'>): ReactElement {
  const { value, onChange, errorMessage } = useFormField(form, name);
  return (
    <BranchSelect
      {...selectProps}
      value={value}
      onChange={onChange as (branchId: string) => void}
      errorMessage={errorMessage}
    />
  );
}
