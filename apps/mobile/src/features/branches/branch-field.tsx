import { postcodeSchema } from '@relais/contracts';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import { FormSelectField, PickerField, type FormFieldProps } from '../../design-system';
import { useIsOnline } from '../../offline/use-is-online';

interface BranchFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  label: string;
  /** Once it is complete, the nearest branch is listed first. */
  postcode?: string;
}

/** Chooses among all the agency's branches. */
export function BranchField<Values extends FieldValues>({
  postcode,
  ...fieldProps
}: BranchFieldProps<Values>): ReactElement {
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
  return <FormSelectField {...fieldProps} options={options} />;
}
