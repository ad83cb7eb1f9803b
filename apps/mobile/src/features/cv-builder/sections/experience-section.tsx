import {
  capitalizeText,
  cvExperienceSchema,
  formatCvDateRange,
  formatTypedCvDate,
  MAX_CV_DESCRIPTION_LENGTH,
  MAX_CV_ENTRY_COUNTS,
  type CvContent,
  type CvExperience,
} from '@relais/contracts';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FieldRow,
  FormTextField,
  IconText,
  useFormField,
  useSchemaForm,
  type SchemaForm,
} from '../../../design-system';
import { useErrorTexts } from '../../../i18n/use-error-texts';
import { useFormats } from '../../../i18n/use-formats';
import { EntrySection } from '../entry-section';
import { EntrySheet, type EntryEditorProps } from '../entry-sheet';

function ExperienceEditor({
  entry,
  onSave,
  ...sheetProps
}: EntryEditorProps<CvExperience>): ReactElement {
  const { t } = useTranslation('cvBuilder', { keyPrefix: 'experience' });
  const form = useSchemaForm({
    schema: cvExperienceSchema,
    defaultValues: {
      jobTitle: entry?.jobTitle ?? '',
      employer: entry?.employer ?? '',
      city: entry?.city ?? '',
      startDate: formatTypedCvDate(entry?.startDate ?? ''),
      endDate: formatTypedCvDate(entry?.endDate ?? ''),
      description: entry?.description ?? '',
    },
    onSubmit: async (experience) => onSave(experience),
  });
  const dateProps = {
    form,
    placeholder: t('datePlaceholder'),
    keyboardType: 'numbers-and-punctuation',
  } as const;
  return (
    <EntrySheet {...sheetProps} form={form} title={t('title')}>
      <FormTextField form={form} name="jobTitle" label={t('jobTitle')} nextName="employer" />
      <FormTextField
        form={form}
        name="employer"
        kind="name"
        label={t('employer')}
        nextName="city"
      />
      <FormTextField form={form} name="city" kind="name" label={t('city')} nextName="startDate" />
      <FieldRow minWidths={[120, 120]}>
        <FormTextField {...dateProps} name="startDate" label={t('startDate')} nextName="endDate" />
        <FormTextField {...dateProps} name="endDate" label={t('endDate')} nextName="description" />
      </FieldRow>
      <IconText text={t('dateHint')} />
      <FormTextField
        form={form}
        name="description"
        kind="multiline"
        label={t('description')}
        characterLimit={MAX_CV_DESCRIPTION_LENGTH}
      />
    </EntrySheet>
  );
}

const formatJobLabel = ({ jobTitle, employer }: CvExperience): string =>
  `${jobTitle} · ${employer}`;

export function ExperienceSection({
  form,
  assignmentExperiences,
}: {
  form: SchemaForm<CvContent>;
  assignmentExperiences: CvExperience[];
}): ReactElement {
  const { t } = useTranslation('cvBuilder', { keyPrefix: 'experience' });
  const { locale } = useFormats();
  const { translateErrorCode } = useErrorTexts();
  const field = useFormField(form, 'experiences');
  const listedLabels = field.value.map(formatJobLabel);
  return (
    <EntrySection
      title={t('section')}
      addLabel={t('add')}
      hint={t('hint')}
      icon={BriefcaseBusiness}
      field={field}
      maxCount={MAX_CV_ENTRY_COUNTS.experiences}
      suggestions={assignmentExperiences
        .map((entry) => ({ label: formatJobLabel(entry), entry }))
        .filter(({ label }) => !listedLabels.includes(label))}
      describeEntry={(experience) => ({
        title: experience.jobTitle,
        subtitle: `${experience.employer}\n${capitalizeText(formatCvDateRange(locale, experience))}`,
        // Text prefilled from an assignment has not been through the editor's validation.
        errorMessage: cvExperienceSchema.isValidSync(experience)
          ? undefined
          : translateErrorCode('unprintable_character'),
      })}
      Editor={ExperienceEditor}
    />
  );
}
