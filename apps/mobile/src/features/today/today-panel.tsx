import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Section, Text, TextLink } from '../../design-system';
import { openStaffSection } from '../../navigation/staff/staff-sections';

interface TodayPanelProps {
  title: string;
  emptyMessage: string;
  /** The section that lists every item. */
  sectionPath?: string;
  children: ReactNode;
}

export function TodayPanel({
  title,
  emptyMessage,
  sectionPath,
  children,
}: TodayPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap={0} style={{ paddingTop: 12, paddingBottom: 4 }}>
      <Section
        title={title}
        accessory={
          sectionPath && (
            <TextLink label={t('seeAll')} onPress={() => openStaffSection(sectionPath)} />
          )
        }
      />
      {Children.count(children) === 0 && (
        <Text color="textSecondary" style={{ paddingVertical: 12 }}>
          {emptyMessage}
        </Text>
      )}
      {Children.map(children, (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
