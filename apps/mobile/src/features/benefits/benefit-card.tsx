import { formatPhoneNumber, type Benefit } from '@relais/contracts';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  Divider,
  Icon,
  IconText,
  MIN_TARGET_SIZE,
  Row,
  StatusChip,
  Text,
  TextLink,
  Touchable,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { openPath } from '../../navigation/worker-tabs';
import { useLinkActions } from '../links/use-link-actions';

function ThresholdStatus({
  thresholdMinutes,
  approvedMinutes,
}: {
  thresholdMinutes: number;
  approvedMinutes: number;
}): ReactElement {
  const { t } = useTranslation('benefits');
  const { formatDuration } = useFormats();
  const remainingMinutes = thresholdMinutes - approvedMinutes;
  return (
    <Row gap={8} justify="space-between" isWrapping>
      {remainingMinutes > 0 ? (
        <StatusChip
          icon={Lock}
          label={t('remaining', { duration: formatDuration(remainingMinutes) })}
        />
      ) : (
        <StatusChip tone="success" icon={Check} label={t('reached')} />
      )}
      <Text variant="label" color="textSecondary">
        {t('threshold', { duration: formatDuration(thresholdMinutes) })}
      </Text>
    </Row>
  );
}

export function BenefitSummary({
  benefit: { title, summary, eligibility, thresholdHours },
  approvedMinutes,
}: {
  benefit: Pick<Benefit, 'title' | 'summary' | 'eligibility' | 'thresholdHours'>;
  approvedMinutes: number;
}): ReactElement {
  return (
    <>
      {thresholdHours !== null && (
        <ThresholdStatus thresholdMinutes={thresholdHours * 60} approvedMinutes={approvedMinutes} />
      )}
      <Column gap={2}>
        <Text role="heading" variant="titleSmall">
          {title}
        </Text>
        <Text color="textSecondary">{summary}</Text>
      </Column>
      <IconText text={eligibility} />
    </>
  );
}

export function BenefitCard({
  benefit,
  approvedMinutes,
}: {
  benefit: Benefit;
  approvedMinutes: number;
}): ReactElement {
  const { t } = useTranslation('benefits');
  const { openUrl, callPhone } = useLinkActions();
  const { title, url, phone } = benefit;

  return (
    <Card style={{ paddingBottom: 0 }}>
      <BenefitSummary benefit={benefit} approvedMinutes={approvedMinutes} />
      {(url !== null || phone !== null) && (
        <Row gap={24} isWrapping>
          {url !== null && (
            <TextLink icon={ExternalLink} label={t('openLink')} onPress={() => openUrl(url)} />
          )}
          {phone !== null && (
            <TextLink
              icon={Phone}
              label={formatPhoneNumber(phone)}
              onPress={() => callPhone(phone)}
            />
          )}
        </Row>
      )}
      <Touchable onPress={() => openPath(`/messages?subject=${encodeURIComponent(title)}`)}>
        <Divider />
        <Row style={{ minHeight: MIN_TARGET_SIZE }}>
          <Text variant="bodyStrong" color="brandText" isFlexible>
            {t('contactBranch')}
          </Text>
          <Icon icon={ArrowRight} color="brandText" />
        </Row>
      </Touchable>
    </Card>
  );
}
