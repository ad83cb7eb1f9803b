import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton, Column, HeaderBar, StepProgress, Text } from '../../design-system';

const STEP_COUNT = 2;

export function OnboardingHeader({ step }: { step: 1 | 2 }): ReactElement {
  const { t } = useTranslation('auth');
  const label = t('step', { step, stepCount: STEP_COUNT });
  return (
    <HeaderBar>
      <BackButton />
      <Column isFlexible>
        <StepProgress stepCount={STEP_COUNT} completedCount={step} label={label} />
      </Column>
      <Text aria-hidden variant="labelStrong" color="textSecondary">
        {label}
      </Text>
    </HeaderBar>
  );
}
