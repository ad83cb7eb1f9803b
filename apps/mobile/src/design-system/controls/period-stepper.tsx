import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Column, Row } from '../primitives/box';
import { Text } from '../primitives/text';
import { MIN_TARGET_SIZE } from '../theme/metrics';
import { IconButton } from './icon-button';

interface PeriodStepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
}

/** The first row of a HeroCard: a week or a month between its previous and next buttons. */
export function PeriodStepper({
  title,
  previousLabel,
  nextLabel,
  hasNext,
  onStep,
}: PeriodStepperProps): ReactElement {
  return (
    <Row gap={4} style={{ margin: -8, marginBottom: -4 }}>
      <IconButton
        variant="onBrand"
        icon={ChevronLeft}
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Text role="heading" variant="bodyStrong" color="onBrand" align="center" isFlexible>
        {title}
      </Text>
      <Column style={{ width: MIN_TARGET_SIZE }}>
        {hasNext && (
          <IconButton
            variant="onBrand"
            icon={ChevronRight}
            label={nextLabel}
            onPress={() => onStep(1)}
          />
        )}
      </Column>
    </Row>
  );
}
