import { capitalizeText, type Advance, type AdvanceStatus } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, DetailRow, Row, StepProgress, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useAssignmentFormats } from '../assignments/use-assignment-formats';
import { AdvanceStatusChip } from './advance-status-chip';

const STEPS: AdvanceStatus[] = ['requested', 'approved', 'paid'];

interface AdvanceAmountProps {
  advance: Advance;
  label: string;
  isOnBrand?: boolean;
}

export function AdvanceAmount({ advance, label, isOnBrand }: AdvanceAmountProps): ReactElement {
  const { formatWholeEuros } = useFormats();
  return (
    <Column>
      <Text variant="label" color={isOnBrand ? 'onBrandSecondary' : 'textSecondary'}>
        {label}
      </Text>
      <Row gap={8} justify="space-between" isWrapping>
        <Text variant="displayLarge" color={isOnBrand ? 'onBrand' : 'text'}>
          {formatWholeEuros(advance.amountCents)}
        </Text>
        <AdvanceStatusChip status={advance.status} />
      </Row>
    </Column>
  );
}

export function AdvanceProgressCard({
  advance,
  onPress,
}: {
  advance: Advance;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation('advances');
  const { formatWeek } = useAssignmentFormats();
  const completedCount = STEPS.indexOf(advance.status) + 1;
  return (
    <Card onPress={onPress}>
      <AdvanceAmount advance={advance} label={formatWeek(advance.weekStart)} />
      {completedCount > 0 && (
        <Column gap={6}>
          <StepProgress
            stepCount={STEPS.length}
            completedCount={completedCount}
            label={t(`statuses.${advance.status}`)}
          />
          <Row aria-hidden gap={4}>
            {STEPS.map((step, index) => (
              <Text
                key={step}
                variant="caption"
                maxFontSizeMultiplier={1.4}
                color={index < completedCount ? 'text' : 'textSecondary'}
                isFlexible
              >
                {t(`statuses.${step}`)}
              </Text>
            ))}
          </Row>
        </Column>
      )}
    </Card>
  );
}

export function AdvanceDatesCard({ advance }: { advance: Advance }): ReactElement {
  const { t } = useTranslation('advances', { keyPrefix: 'details' });
  const { formatDayAndTime } = useFormats();
  const { status, createdAt, decidedAt, paidAt, note } = advance;
  return (
    <Card>
      <DetailRow label={t('createdAt')} value={capitalizeText(formatDayAndTime(createdAt))} />
      {!!decidedAt && (
        <DetailRow
          label={t(status === 'cancelled' ? 'cancelledAt' : 'decidedAt')}
          value={capitalizeText(formatDayAndTime(decidedAt))}
        />
      )}
      {!!paidAt && (
        <DetailRow label={t('paidAt')} value={capitalizeText(formatDayAndTime(paidAt))} />
      )}
      {!!note && <DetailRow label={t('note')} value={note} />}
    </Card>
  );
}
