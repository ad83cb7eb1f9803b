import {
  cvEducationSchema,
  formatTypedCvDate,
  MAX_CV_ENTRY_COUNTS,
  type CvContent,
  type CvEducation,
} from '@relais/contracts';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormTextField,
  useFormField,
  useSchemaForm,
  type SchemaForm,
} from '../../../design-system';
import { EntrySection } from '../entry-section';
import { EntrySheet, type EntryEditorProps } from '../entry-sheet';

function EducationEditor({
  entry,
  onSave,
  ...sheetProps
}: EntryEditorProps<CvEducation>): ReactElement {
  const { t } = useTranslation('cvBuilder', { keyPrefix: 'education' });
  const form = useSchemaForm({
    schema: cvEducationSchema,
    defaultValues: {
      title: entry?.title ?? '',
      school: entry?.school ?? '',
      endDate: formatTypedCvDate(entry?.endDate ?? ''),
    },
    onSubmit: async (education) => onSave(education),
  });
  return (
    <EntrySheet {...sheetProps} form={form} title={t('title')}>
      <FormTextField form={form} name="title" label={t('name')} nextName="school" />
      <FormTextField form={form} name="school" kind="name" label={t('school')} nextName="endDate" />
      <FormTextField form={form} name="endDate" kind="integer" label={t('endDate')} isLast />
    </EntrySheet>
  );
}

export function EducationSection({ form }: { form: SchemaForm<CvContent> }): ReactElement {
  const { t } = useTranslation('cvBuilder', { keyPrefix: 'education' });
  return (
    <EntrySection
      title={t('section')}
      addLabel={t('add')}
      hint={t('hint')}
      icon={GraduationCap}
      field={useFormField(form, 'educations')}
      maxCount={MAX_CV_ENTRY_COUNTS.educations}
      describeEntry={({ title, school, endDate = '' }) => ({
        title,
        subtitle: [school, formatTypedCvDate(endDate)].filter(Boolean).join(' · ') || undefined,
      })}
      Editor={EducationEditor}
    />
  );
}
