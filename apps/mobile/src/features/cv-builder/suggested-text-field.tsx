import { normalizeSearchText } from '@relais/contracts';
import type { ReactElement } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import { useWatch } from 'react-hook-form';

import { FilterChip, FormTextField, Row, type FormFieldProps } from '../../design-system';

const MAX_SUGGESTION_COUNT = 8;

/** A text field above the suggestions that match its text. */
export function SuggestedTextField<Values extends FieldValues>({
  form,
  name,
  label,
  suggestions,
}: FormFieldProps<Values> & {
  label: string;
  suggestions: (PathValue<Values, Path<Values>> & string)[];
}): ReactElement {
  const text: string = useWatch({ control: form.control, name });
  const typedWords = normalizeSearchText(text).split(' ');
  const matches = suggestions.filter((suggestion) =>
    typedWords.every((word) => normalizeSearchText(suggestion).includes(word)),
  );
  return (
    <>
      <FormTextField form={form} name={name} label={label} />
      {matches.length > 0 && !matches.some((match) => match === text) && (
        <Row gap={8} isWrapping>
          {matches.slice(0, MAX_SUGGESTION_COUNT).map((match) => (
            <FilterChip
              key={match}
              label={match}
              onPress={() =>
                form.setValue(name, match, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </Row>
      )}
    </>
  );
}
