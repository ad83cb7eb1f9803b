import { cvContentSchema, type Cv, type CvContent, type CvDraft } from '@relais/contracts';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery, useRequestId } from '../../api';
import {
  FormScreen,
  FormTextField,
  IconText,
  QueryGate,
  Text,
  useSchemaForm,
} from '../../design-system';
import { useServices } from '../../runtime/use-services';
import { BuiltCvScreen } from './built-cv-screen';
import { CvProgressCard } from './cv-progress-card';
import { EducationSection } from './sections/education-section';
import { ExperienceSection } from './sections/experience-section';
import { LanguageSection } from './sections/language-section';
import { MobilitySection } from './sections/mobility-section';
import { QualificationSection } from './sections/qualification-section';

function CvForm({ draft }: { draft: CvDraft }): ReactElement {
  const { t } = useTranslation('cvBuilder');
  const { playHaptic } = useServices();
  const { requestId, renewRequestId } = useRequestId();
  const buildCv = useApiMutation('buildCv');
  const [builtCv, setBuiltCv] = useState<Cv>();
  const form = useSchemaForm({
    schema: cvContentSchema,
    defaultValues: draft.content,
    async onSubmit(content) {
      setBuiltCv(await buildCv.mutateAsync({ body: { id: requestId, ...content } }));
      playHaptic('success');
    },
  });

  // The form opens with the cached draft, which the server's answer may then replace.
  const loadContent = useEffectEvent((content: CvContent) => {
    if (!form.formState.isDirty) form.reset(content);
  });
  useEffect(() => loadContent(draft.content), [draft.content]);

  function resumeEditing(): void {
    form.reset(form.getValues());
    renewRequestId();
    setBuiltCv(undefined);
  }

  if (builtCv) return <BuiltCvScreen cv={builtCv} onEdit={resumeEditing} />;

  return (
    <FormScreen form={form} title={t(draft.isSaved ? 'edit' : 'create')} submitLabel={t('submit')}>
      <CvProgressCard form={form} />
      {!draft.isSaved && <Text color="textSecondary">{t('intro')}</Text>}
      <FormTextField
        form={form}
        name="fullName"
        kind="name"
        label={t('fullName')}
        nextName="headline"
      />
      <FormTextField
        form={form}
        name="headline"
        label={t('headline')}
        placeholder={t('headlinePlaceholder')}
      />
      <IconText text={t('contactDetails', { details: draft.contactDetails.join(' · ') })} />
      <ExperienceSection form={form} assignmentExperiences={draft.assignmentExperiences} />
      <EducationSection form={form} />
      <QualificationSection form={form} />
      <MobilitySection form={form} />
      <LanguageSection form={form} />
    </FormScreen>
  );
}

export function CvBuilderScreen(): ReactElement {
  const { t } = useTranslation('cvs');
  return (
    <QueryGate title={t('title')} query={useApiQuery('getCvDraft')}>
      {(draft) => <CvForm draft={draft} />}
    </QueryGate>
  );
}
