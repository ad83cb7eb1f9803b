import { parseAmountCents } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedValue } from '../../../api';
import { Banner } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { useAppConfig } from '../../config/use-app-config';

/** Warns without blocking. `payText` is an hourly rate as typed. */
export function MinimumWageWarning({ payText }: { payText: string }): ReactElement | null {
  const { t } = useTranslation('offersStaff');
  const { formatMoney } = useFormats();
  const appConfig = useAppConfig();
  const payCents = parseAmountCents(useDebouncedValue(payText));
  if (!appConfig || !payCents || payCents >= appConfig.minimumWageCents) return null;
  return (
    <Banner
      tone="warning"
      title={t('belowMinimumWageTitle')}
      message={t('belowMinimumWageMessage', {
        minimumWage: formatMoney(appConfig.minimumWageCents),
      })}
    />
  );
}
