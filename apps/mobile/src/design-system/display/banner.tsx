import { NetworkError } from '@relais/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineError } from '../../api/create-app-client';
import { useErrorTexts } from '../../i18n/use-error-texts';
import { Column, Row } from '../primitives/box';
import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { useAnnouncement } from '../primitives/use-announcement';

const DEFAULT_ICONS = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  tone: keyof typeof DEFAULT_ICONS;
  title?: string;
  message?: string;
  icon?: IconComponent;
  onPress?: () => void;
}

export function Banner({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  onPress,
}: BannerProps): ReactElement {
  const content = (
    <Row
      gap={12}
      fill={`${tone}Subtle`}
      radius="card"
      style={{ minHeight: 62, paddingHorizontal: 16, paddingVertical: 10 }}
    >
      <Icon icon={icon} color={tone} />
      <Column isFlexible>
        {!!title && (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant={title ? 'label' : 'labelStrong'} color={tone}>
            {message}
          </Text>
        )}
      </Column>
      {onPress && <Icon icon={ChevronRight} color={tone} size={20} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** Shows and announces why an action failed. Renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  const { translateError } = useErrorTexts();
  const message = error ? translateError(error) : undefined;
  useAnnouncement(message);

  if (!error) return null;
  const networkProps = error instanceof NetworkError && {
    icon: CloudOff,
    title: t(error instanceof OfflineError ? 'offlineTitle' : 'unreachableTitle'),
  };
  return (
    <Column accessible role="alert">
      <Banner tone="danger" message={message} {...networkProps} />
    </Column>
  );
}
