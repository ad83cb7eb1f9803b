import {
  capitalizeText,
  formatPhoneNumber,
  type Assignment,
  type UsualHours,
} from '@relais/contracts';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  HeroCard,
  HeroFacts,
  IconTile,
  ListCard,
  ListRow,
  Section,
  Text,
  useIsNarrowWindow,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useLinkActions } from '../links/use-link-actions';
import { formatWorkplace } from '../offers/format-workplace';
import { formatShiftTimes, useAssignmentFormats } from './use-assignment-formats';

interface AssignmentHeroProps {
  assignment: Assignment;
  weekMinutes?: number;
  children?: ReactNode;
}

export function AssignmentHero({
  assignment,
  weekMinutes,
  children,
}: AssignmentHeroProps): ReactElement {
  const { t } = useTranslation('assignments');
  const { formatShortPeriod, formatHourlyRate } = useAssignmentFormats();
  const { formatDate, formatDuration } = useFormats();
  const isNarrow = useIsNarrowWindow();
  const rate = { label: t('facts.rate'), value: formatHourlyRate(assignment.hourlyRateCents) };
  // Three facts fit on a phone only when the period is reduced to its end.
  const facts =
    weekMinutes === undefined || isNarrow
      ? [{ label: t('facts.period'), value: formatShortPeriod(assignment) }, rate]
      : [
          { label: t('facts.end'), value: formatDate(assignment.endDate, 'dayMonth') },
          rate,
          { label: t('facts.week'), value: formatDuration(weekMinutes) },
        ];
  return (
    <HeroCard
      heading={{
        overline: t(`statuses.${assignment.status}`),
        title: assignment.jobTitle,
        subtitle: formatWorkplace(assignment),
      }}
    >
      <HeroFacts facts={facts} />
      {children}
    </HeroCard>
  );
}

function UsualHoursRow({ usualHours }: { usualHours: UsualHours }): ReactElement {
  const { formatShiftDetails, formatWeekdays } = useAssignmentFormats();
  return (
    <ListRow
      leading={<IconTile icon={Clock} />}
      title={formatShiftTimes(usualHours)}
      subtitle={`${capitalizeText(formatWeekdays(usualHours.isoWeekdays))}\n${formatShiftDetails(usualHours)}`}
    />
  );
}

/** Usual hours, address, contact and instructions: those that the assignment has. */
export function AssignmentPracticalDetails({
  assignment,
}: {
  assignment: Assignment;
}): ReactElement {
  const { t } = useTranslation('assignments');
  const { openDirections, callPhone } = useLinkActions();
  const { usualHours, address, city, contactName, contactPhone, instructions } = assignment;
  const fullAddress = [address, city].filter(Boolean).join(', ');
  const contact = [contactName, contactPhone && formatPhoneNumber(contactPhone)]
    .filter(Boolean)
    .join('\n');

  return (
    <>
      {!!(usualHours || address || contact) && (
        <ListCard>
          {usualHours && <UsualHoursRow usualHours={usualHours} />}
          {!!address && (
            <ListRow
              leading={<IconTile icon={MapPin} />}
              title={t('directions')}
              subtitle={fullAddress}
              onPress={() => openDirections(fullAddress)}
            />
          )}
          {!!contact && (
            <ListRow
              leading={<IconTile icon={Phone} />}
              title={t('contact')}
              subtitle={contact}
              onPress={contactPhone ? () => callPhone(contactPhone) : undefined}
            />
          )}
        </ListCard>
      )}
      {!!instructions && (
        <Section title={t('instructions')}>
          <Card>
            <Text selectable>{instructions}</Text>
          </Card>
        </Section>
      )}
    </>
  );
}
