import type { NotificationCategory } from '@relais/contracts';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Folder from 'lucide-react-native/icons/folder';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';

import type { IconComponent } from '../../design-system';

export const CATEGORY_ICONS: Record<NotificationCategory, IconComponent> = {
  applications: Send,
  offers: Search,
  documents: Folder,
  assignments: BriefcaseBusiness,
  pay: Wallet,
  messages: MessageCircle,
  account: UserRound,
};
