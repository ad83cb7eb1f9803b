import type { BenefitList } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard, ProgressBar, Row, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';

export function HoursProgressCard({
  benefitList: { items, approvedMinutes },
}: {
  benefitList: BenefitList;
}): ReactElement {
  const { t } = useTranslation('benefits');
  const { formatDuration } = useFormats();
  const thresholdsMinutes = items
    .flatMap(({ thresholdHours }) => (thresholdHours ? [thresholdHours * 60] : []))
    .sort((left, right) => left - right);
  const nextThresholdMinutes = thresholdsMinutes.find(
    (thresholdMinutes) => thresholdMinutes > approvedMinutes,
  );
  const targetMinutes = nextThresholdMinutes ?? thresholdsMinutes.at(-1);
  const progressText = nextThresholdMinutes
    ? t('nextThreshold', { duration: formatDuration(nextThresholdMinutes - approvedMinutes) })
    : t('allReached');

  return (
    <HeroCard gap={8}>
      <Row align="baseline" isWrapping style={{ columnGap: 8 }}>
        <Text variant="displayLarge" color="accent">
          {formatDuration(approvedMinutes)}
        </Text>
        <Text color="onBrandSecondary">{t('overTwelveMonths')}</Text>
      </Row>
      {targetMinutes !== undefined && (
        <>
          <ProgressBar isOnBrand fraction={approvedMinutes / targetMinutes} label={progressText} />
          <Row gap={8} justify="space-between">
            <Text variant="labelStrong" color="onBrand" isFlexible>
              {progressText}
            </Text>
            <Text variant="label" color="onBrandSecondary">
              {formatDuration(targetMinutes)}
            </Text>
          </Row>
        </>
      )}
      <Text variant="label" color="onBrandSecondary">
        {t('otherAgencies')}
      </Text>
    </HeroCard>
  );
}
