import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Text } from '../../../design-system';
import { BenefitSummary } from '../benefit-card';

type BenefitPreviewProps = Partial<
  Record<'title' | 'summary' | 'eligibility' | 'thresholdHours', string>
>;

/** The editor's text, as a worker who has reached the threshold reads it. */
export function BenefitPreview({
  title,
  summary,
  eligibility,
  thresholdHours,
}: BenefitPreviewProps): ReactElement {
  const { t } = useTranslation('benefits', { keyPrefix: 'editor' });
  const benefit = {
    title: title || t('title'),
    summary: summary || t('summary'),
    eligibility: eligibility || t('eligibility'),
    thresholdHours: Number(thresholdHours) > 0 ? Number(thresholdHours) : null,
  };
  return (
    <Column gap={8} padding={16} fill="brandSubtle" radius="heroCard">
      <Text role="heading" variant="labelStrong" color="brandText">
        {t('preview')}
      </Text>
      <Card>
        <BenefitSummary benefit={benefit} approvedMinutes={Infinity} />
      </Card>
    </Column>
  );
}
