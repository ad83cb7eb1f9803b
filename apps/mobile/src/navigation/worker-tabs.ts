import type { Role } from '@relais/contracts';
import { router } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Folder from 'lucide-react-native/icons/folder';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Wallet from 'lucide-react-native/icons/wallet';

import { useCurrentUser } from '../runtime/use-services';

export const TAB_ICONS = {
  index: House,
  offers: Search,
  applications: Send,
  documents: Folder,
  assignments: BriefcaseBusiness,
  pay: Wallet,
  messages: MessageCircle,
};
type TabName = keyof typeof TAB_ICONS;

export function getTabNames(role: Role): TabName[] {
  return role === 'temp'
    ? ['index', 'offers', 'assignments', 'pay', 'messages']
    : ['index', 'offers', 'applications', 'documents', 'messages'];
}

/** A tab screen that is not in this role's bar opens from Home, and so leads back. */
export function useTabHeaderVariant(tabName: TabName): 'root' | 'nested' {
  return getTabNames(useCurrentUser().role).includes(tabName) ? 'root' : 'nested';
}

/** Opens any path. A tab is shown in the existing tab bar, where `router.push` would stack another. */
export function openPath(path: string): void {
  const routeName = path.replace(/^\/|\?.*$/g, '') || 'index';
  if (!(routeName in TAB_ICONS)) router.push(path);
  else if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
