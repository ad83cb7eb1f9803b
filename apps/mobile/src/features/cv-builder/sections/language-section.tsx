import {
  cvLanguageSchema,
  LANGUAGE_LEVEL_LABELS,
  LANGUAGE_LEVELS,
  MAX_CV_ENTRY_COUNTS,
  type CvContent,
  type CvLanguage,
} from '@relais/contracts';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FieldErrorMessage,
  FilterChip,
  Row,
  Section,
  useFormField,
  useSchemaForm,
  type SchemaForm,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { EntrySection } from '../entry-section';
import { EntrySheet, type EntryEditorProps } from '../entry-sheet';
import { SuggestedTextField } from '../suggested-text-field';
import { LANGUAGE_SUGGESTIONS } from '../suggestions';

function LanguageEditor({
  entry,
  onSave,
  ...sheetProps
}: EntryEditorProps<CvLanguage>): ReactElement {
  const { t } = useTranslation('cvBuilder', { keyPrefix: 'language' });
  const { locale } = useFormats();
  const form = useSchemaForm({
    schema: cvLanguageSchema,
    defaultValues: { name: entry?.name ?? '', level: entry?.level ?? '' },
    onSubmit: async (language) => onSave(language),
  });
  const levelField = useFormField(form, 'level');
  return (
    <EntrySheet {...sheetProps} form={form} title={t('title')}>
      <SuggestedTextField
        form={form}
        name="name"
        label={t('name')}
        suggestions={LANGUAGE_SUGGESTIONS}
      />
      <Section isCompact title={t('level')}>
        <Row role="radiogroup" aria-label={t('level')} gap={8} isWrapping>
          {LANGUAGE_LEVELS.map((level) => (
            <FilterChip
              key={level}
              role="radio"
              label={LANGUAGE_LEVEL_LABELS[level][locale]}
              isSelected={level === levelField.value}
              onPress={() => levelField.onChange(level)}
            />
          ))}
        </Row>
        <FieldErrorMessage message={levelField.errorMessage} />
      </Section>
    </EntrySheet>
  );
}

export function LanguageSection({ form }: { form: SchemaForm<CvContent> }): ReactElement {
  const { t } = useTranslation('cvBuilder', { keyPrefix: 'language' });
  const { locale } = useFormats();
  return (
    <EntrySection
      title={t('section')}
      addLabel={t('add')}
      icon={Languages}
      field={useFormField(form, 'languages')}
      maxCount={MAX_CV_ENTRY_COUNTS.languages}
      describeEntry={({ name, level }) => ({
        title: name,
        subtitle: LANGUAGE_LEVEL_LABELS[level][locale],
      })}
      Editor={LanguageEditor}
    />
  );
}
