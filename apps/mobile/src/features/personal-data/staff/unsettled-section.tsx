import type { DeletionRequest } from '@relais/contracts';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText, IconTile, ListCard, ListRow, Section, TextLink } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';

export function hasUnsettledAmounts(request: DeletionRequest): boolean {
  return [
    request.submittedMinutes,
    request.requestedAdvanceCents,
    request.approvedAdvanceCents,
  ].some((amount) => amount > 0);
}

export function UnsettledSection({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation('personalDataStaff');
  const { formatDuration, formatWholeEuros } = useFormats();
  const { id, submittedMinutes, requestedAdvanceCents, approvedAdvanceCents } = request;

  return (
    <Section
      isCompact
      title={t('unsettled')}
      accessory={
        <TextLink label={t('openPerson')} onPress={() => router.push(`/staff/people/${id}`)} />
      }
    >
      {hasUnsettledAmounts(request) ? (
        <ListCard>
          {submittedMinutes > 0 && (
            <ListRow
              leading={<IconTile icon={Clock} tone="warning" size="small" />}
              title={t('submittedHours')}
              value={formatDuration(submittedMinutes)}
            />
          )}
          {requestedAdvanceCents > 0 && (
            <ListRow
              leading={<IconTile icon={HandCoins} tone="warning" size="small" />}
              title={t('requestedAdvances')}
              subtitle={t('requestedAdvancesHint')}
              value={formatWholeEuros(requestedAdvanceCents)}
            />
          )}
          {approvedAdvanceCents > 0 && (
            <ListRow
              leading={<IconTile icon={HandCoins} tone="warning" size="small" />}
              title={t('approvedAdvances')}
              value={formatWholeEuros(approvedAdvanceCents)}
            />
          )}
        </ListCard>
      ) : (
        <IconText icon={CircleCheck} iconColor="success" text={t('settled')} />
      )}
    </Section>
  );
}
