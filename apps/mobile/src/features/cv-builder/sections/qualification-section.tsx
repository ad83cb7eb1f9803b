import {
  cvQualificationSchema,
  MAX_CV_ENTRY_COUNTS,
  type CvContent,
  type CvQualification,
} from '@relais/contracts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormField, useSchemaForm, type SchemaForm } from '../../../design-system';
import { EntrySection } from '../entry-section';
import { EntrySheet, type EntryEditorProps } from '../entry-sheet';
import { SuggestedTextField } from '../suggested-text-field';
import { QUALIFICATION_SUGGESTIONS } from '../suggestions';

const INLINE_SUGGESTION_COUNT = 4;

function QualificationEditor({
  entry,
  onSave,
  ...sheetProps
}: EntryEditorProps<CvQualification>): ReactElement {
  const { t } = useTranslation('cvBuilder', { keyPrefix: 'qualification' });
  const form = useSchemaForm({
    schema: cvQualificationSchema,
    defaultValues: entry ?? { name: '' },
    onSubmit: async (qualification) => onSave(qualification),
  });
  return (
    <EntrySheet {...sheetProps} form={form} title={t('title')}>
      <SuggestedTextField
        form={form}
        name="name"
        label={t('name')}
        suggestions={QUALIFICATION_SUGGESTIONS}
      />
    </EntrySheet>
  );
}

export function QualificationSection({ form }: { form: SchemaForm<CvContent> }): ReactElement {
  const { t } = useTranslation('cvBuilder', { keyPrefix: 'qualification' });
  const field = useFormField(form, 'qualifications');
  const listedNames = field.value.map(({ name }) => name);
  return (
    <EntrySection
      title={t('section')}
      addLabel={t('add')}
      icon={BadgeCheck}
      field={field}
      maxCount={MAX_CV_ENTRY_COUNTS.qualifications}
      suggestions={QUALIFICATION_SUGGESTIONS.filter((name) => !listedNames.includes(name))
        .slice(0, INLINE_SUGGESTION_COUNT)
        .map((name) => ({ label: name, entry: { name } }))}
      describeEntry={({ name }) => ({ title: name })}
      Editor={QualificationEditor}
    />
  );
}
