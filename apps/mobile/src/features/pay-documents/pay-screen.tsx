import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Screen, SCREEN_MARGIN, SegmentedControl } from '../../design-system';
import { AdvancesTab } from '../advances/advances-tab';
import { useFeatureFlag } from '../config/use-app-config';
import { CertificatesTab } from './certificates-tab';
import { PayslipsTab } from './payslips-tab';

const TAB_NAMES = ['payslips', 'certificates', 'advances'] as const;

export function PayScreen(): ReactElement {
  const { t } = useTranslation('payDocuments');
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const areAdvancesEnabled = useFeatureFlag('advances_enabled');
  const tabNames = TAB_NAMES.filter((name) => name !== 'advances' || areAdvancesEnabled);
  const selectedName = tabNames.find((name) => name === tab) ?? 'payslips';

  return (
    <Screen headerVariant="root" title={t('title')}>
      <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 }}>
        <SegmentedControl
          options={tabNames.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={selectedName}
          onChange={(name) => router.setParams({ tab: name })}
        />
      </Column>
      {selectedName === 'payslips' && <PayslipsTab />}
      {selectedName === 'certificates' && <CertificatesTab />}
      {selectedName === 'advances' && <AdvancesTab />}
    </Screen>
  );
}
