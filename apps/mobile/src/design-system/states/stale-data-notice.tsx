import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import { useIsOnline } from '../../offline/use-is-online';
import { Row } from '../primitives/box';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { SCREEN_MARGIN } from '../theme/metrics';
import { getVisibleData, type QueryState } from './query-fallback';

/** One line with the time of the last update, while cached data cannot be refreshed. */
export function StaleDataNotice({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormats();
  const isOnline = useIsOnline();
  if (
    getVisibleData(query) === undefined ||
    (isOnline && !query.error) ||
    query.dataUpdatedAt === 0
  )
    return null;

  const time = formatDayAndTime(new Date(query.dataUpdatedAt).toISOString(), 'dayMonth');
  return (
    <Row
      accessible
      role="status"
      gap={8}
      fill="neutralSubtle"
      radius="iconTileSmall"
      style={{
        marginHorizontal: SCREEN_MARGIN,
        marginVertical: 4,
        paddingHorizontal: 10,
        paddingVertical: 8,
      }}
    >
      <Icon icon={WifiOff} color="neutral" size={16} />
      <Text variant="captionSmall" color="neutral">
        {t(isOnline ? 'staleSince' : 'offlineSince', { time })}
      </Text>
    </Row>
  );
}
