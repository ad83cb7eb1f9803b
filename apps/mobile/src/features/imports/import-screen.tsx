import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BackButton,
  Column,
  HeaderBar,
  Icon,
  Row,
  Screen,
  Text,
  type ScreenProps,
} from '../../design-system';
import { TABLET_TOP_PADDING } from '../../navigation/staff/staff-section-screen';
import { useStaffLayout } from '../../navigation/staff/use-staff-layout';

const STEPS = ['upload', 'review', 'publish'] as const;
type ImportStep = (typeof STEPS)[number];

function StepMarker({
  index,
  currentIndex,
}: {
  index: number;
  currentIndex: number;
}): ReactElement {
  if (index < currentIndex) {
    return (
      <Column fill="primary" radius="full" style={styles.marker}>
        <Icon icon={Check} color="onPrimary" size={16} />
      </Column>
    );
  }
  const isCurrent = index === currentIndex;
  return (
    <Column fill={isCurrent ? 'accent' : 'surfaceMuted'} radius="full" style={styles.marker}>
      <Text variant="labelStrong" color={isCurrent ? 'onAccent' : 'textSecondary'}>
        {index + 1}
      </Text>
    </Column>
  );
}

function ImportSteps({ step }: { step: ImportStep }): ReactElement {
  const { t } = useTranslation('imports');
  const currentIndex = STEPS.indexOf(step);
  const label = t('stepLabel', {
    position: currentIndex + 1,
    total: STEPS.length,
    name: t(`steps.${step}`),
  });
  return (
    <Row accessible role="img" aria-label={label} gap={8} isWrapping>
      {STEPS.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <Column fill="borderStrong" style={styles.connector} />}
          <StepMarker index={index} currentIndex={currentIndex} />
          <Text variant="labelStrong" color={index > currentIndex ? 'textSecondary' : 'text'}>
            {t(`steps.${name}`)}
          </Text>
        </Fragment>
      ))}
    </Row>
  );
}

interface ImportScreenProps extends Pick<ScreenProps, 'footer' | 'children'> {
  overline: string;
  title: string;
  step: ImportStep;
}

/** One step of an import. A tablet shows the steps beside the title. */
export function ImportScreen({ overline, step, ...screenProps }: ImportScreenProps): ReactElement {
  const { hasSidebar } = useStaffLayout();
  const tabletHeader = (
    <Column style={{ paddingVertical: TABLET_TOP_PADDING }}>
      <HeaderBar>
        <BackButton />
        <Row isFlexible isWrapping gap={8} justify="space-between">
          <Column style={{ flexShrink: 1 }}>
            <Text variant="label" color="textSecondary">
              {overline}
            </Text>
            <Text role="heading" variant="titleLarge">
              {screenProps.title}
            </Text>
          </Column>
          <ImportSteps step={step} />
        </Row>
      </HeaderBar>
    </Column>
  );
  return <Screen isWide header={hasSidebar ? tabletHeader : undefined} {...screenProps} />;
}

const styles = StyleSheet.create({
  marker: { minWidth: 28, minHeight: 28, alignItems: 'center', justifyContent: 'center' },
  connector: { width: 24, height: 1, marginHorizontal: 4 },
});
