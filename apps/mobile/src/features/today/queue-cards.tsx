import { formatAge, type StaffQueues } from '@relais/contracts';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card, Column, Icon, IconTile, Row, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { openStaffSection, STAFF_SECTIONS } from '../../navigation/staff/staff-sections';
import { useCurrentTime } from '../../runtime/use-current-time';

const MIN_CARD_WIDTH = 134;
const QUEUE_SECTIONS = STAFF_SECTIONS.filter((section) => section.group === 'queues').filter(
  (section) => section.name !== 'today',
);

/** One card a queue; the first queue that has items is highlighted. */
export function QueueCards({ queues }: { queues: StaffQueues }): ReactElement {
  const { t } = useTranslation('today');
  const { locale, formatNumber } = useFormats();
  const currentTime = useCurrentTime();
  const { fontScale } = useWindowDimensions();
  const highlightedSection = QUEUE_SECTIONS.find(({ name }) => queues[name].itemCount > 0);

  return (
    <Row gap={12} align="stretch" isWrapping>
      {QUEUE_SECTIONS.map((section) => {
        const { itemCount, oldestAt } = queues[section.name];
        const isHighlighted = section === highlightedSection;
        return (
          <Card
            key={section.name}
            gap={0}
            fill={isHighlighted ? 'brand' : 'surface'}
            onPress={() => openStaffSection(section.path)}
            style={{ flexGrow: 1, flexBasis: MIN_CARD_WIDTH * fontScale }}
          >
            <Row justify="space-between" style={{ marginBottom: 8 }}>
              <Text variant="displayLarge" color={isHighlighted ? 'accent' : 'text'}>
                {formatNumber(itemCount)}
              </Text>
              {isHighlighted ? (
                <Column fill="accent" radius="full" padding={12}>
                  <Icon icon={ArrowRight} color="onAccent" size={24} />
                </Column>
              ) : (
                <IconTile icon={section.icon} />
              )}
            </Row>
            <Text variant="labelStrong" color={isHighlighted ? 'onBrand' : 'text'}>
              {t(`queues.${section.name}`, { count: itemCount })}
            </Text>
            <Text variant="label" color={isHighlighted ? 'onBrandSecondary' : 'textSecondary'}>
              {oldestAt
                ? t('waitingSince', { age: formatAge(locale, oldestAt, currentTime) })
                : t('upToDate')}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}
