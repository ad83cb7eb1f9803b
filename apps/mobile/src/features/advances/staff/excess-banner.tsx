import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';

export function ExcessBanner({ excessCents }: { excessCents: number }): ReactElement | null {
  const { t } = useTranslation('advancesStaff');
  const { formatWholeEuros } = useFormats();
  if (excessCents === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t('excess', { amount: formatWholeEuros(excessCents) })}
      message={t('excessMessage')}
    />
  );
}
