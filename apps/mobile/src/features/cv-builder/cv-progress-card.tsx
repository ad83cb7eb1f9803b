import type { CvContent } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, HeroCard, StepProgress, Text, type SchemaForm } from '../../design-system';

/** The CV's heading as it is typed, and how many of its sections have content. */
export function CvProgressCard({ form }: { form: SchemaForm<CvContent> }): ReactElement {
  const { t } = useTranslation('cvBuilder');
  const cv = useWatch({ control: form.control });
  const sections = [
    cv.experiences?.length,
    cv.educations?.length,
    cv.qualifications?.length,
    cv.licences?.length || cv.hasVehicle,
    cv.languages?.length,
  ];
  const filledCount = sections.filter(Boolean).length;
  const progressText = t('progress', { count: filledCount, total: sections.length });

  return (
    <HeroCard
      heading={{
        overline: t('linkSubtitle'),
        title: cv.fullName || t('fullName'),
        subtitle: cv.headline,
      }}
    >
      <Column gap={8}>
        <Text variant="labelStrong" color="onBrand">
          {progressText}
        </Text>
        <StepProgress
          isOnBrand
          stepCount={sections.length}
          completedCount={filledCount}
          label={progressText}
        />
      </Column>
    </HeroCard>
  );
}
