import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../runtime/use-services';
import type { Permission } from '../../services/permission';

const PERMISSION_QUERY_KEY = ['pushPermission'];

/** The permission is read again when the user returns from the system settings. */
export function usePushPermission(): {
  permission: Permission | undefined;
  requestPermission: () => void;
} {
  const { t } = useTranslation('push');
  const { push, preferences } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => push.requestPermission(t('channelName')),
    onMutate: () => preferences.setState({ hasRequestedPushPermission: true }),
    onSuccess: (newPermission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, newPermission),
  });
  return { permission, requestPermission };
}
