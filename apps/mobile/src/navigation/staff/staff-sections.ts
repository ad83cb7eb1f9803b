import type { QueueSummary } from '@relais/contracts';
import { router } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Clock from 'lucide-react-native/icons/clock';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';

import { useApiQuery } from '../../api';
import { useCurrentUser } from '../../runtime/use-services';

/** `isTab` sections are in a phone's tab bar; the others are in its menu. */
export const STAFF_SECTIONS = [
  { name: 'today', path: '/staff', icon: Sun, group: 'queues', isTab: true },
  { name: 'applications', path: '/staff/applications', icon: Send, group: 'queues', isTab: true },
  { name: 'documents', path: '/staff/documents', icon: FolderCheck, group: 'queues', isTab: true },
  { name: 'timeEntries', path: '/staff/time-entries', icon: Clock, group: 'queues', isTab: false },
  { name: 'advances', path: '/staff/advances', icon: HandCoins, group: 'queues', isTab: false },
  { name: 'messages', path: '/staff/messages', icon: MessageCircle, group: 'queues', isTab: true },
  { name: 'offers', path: '/staff/offers', icon: Megaphone, group: 'records', isTab: false },
  { name: 'people', path: '/staff/people', icon: UsersRound, group: 'records', isTab: false },
  {
    name: 'assignments',
    path: '/staff/assignments',
    icon: BriefcaseBusiness,
    group: 'records',
    isTab: false,
  },
  { name: 'pay', path: '/staff/pay', icon: Wallet, group: 'records', isTab: false },
  { name: 'benefits', path: '/staff/benefits', icon: Gift, group: 'records', isTab: false },
  { name: 'evaluations', path: '/staff/evaluations', icon: Star, group: 'records', isTab: false },
  {
    name: 'deletionRequests',
    path: '/staff/deletion-requests',
    icon: UserRoundX,
    group: 'records',
    isTab: false,
  },
  {
    name: 'administration',
    path: '/staff/administration',
    icon: ShieldCheck,
    group: 'records',
    isTab: false,
  },
] as const;

export type StaffSection = (typeof STAFF_SECTIONS)[number] & { badgeCount: number };

/** The sections that the user may open, with the number of items waiting in each. */
export function useStaffSections(): StaffSection[] {
  const { isAdministrator } = useCurrentUser();
  const queues: Partial<Record<string, QueueSummary>> = useApiQuery('getStaffQueues').data ?? {};
  return STAFF_SECTIONS.filter(({ name }) => isAdministrator || name !== 'administration').map(
    (section) => ({ ...section, badgeCount: queues[section.name]?.itemCount ?? 0 }),
  );
}

/** Shows a section directly above Today, so that switching sections builds no history. */
export function openStaffSection(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}
