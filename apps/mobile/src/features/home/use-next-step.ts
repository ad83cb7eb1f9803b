import {
  getDocumentPath,
  summarizeDocuments,
  type DocumentRow,
  type Home,
} from '@relais/contracts';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import Search from 'lucide-react-native/icons/search';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '../../design-system';
import { useQueuedItems } from '../../offline/use-upload-queue';
import { useCurrentTime } from '../../runtime/use-current-time';
import { mergeQueuedDocuments } from '../documents/document-entries';

export interface NextStep {
  title: string;
  subtitle: string;
  actionLabel: string;
  icon: IconComponent;
  path: string;
  isDocument?: boolean;
}

/** Omits the documents whose new version is waiting to be sent: they need no action. */
export function useActionableDocuments(rows: DocumentRow[]): DocumentRow[] {
  return mergeQueuedDocuments(rows, useQueuedItems('createDocument')).filter(
    ({ queuedItem }) => !queuedItem || queuedItem.status === 'failed',
  );
}

/** The first thing that a candidate still has to do: profile, CV, missing documents, then apply. */
export function useNextStep(home: Home): NextStep {
  const { t } = useTranslation('home', { keyPrefix: 'nextStep' });
  const hasQueuedCv = useQueuedItems('createCv').some(({ status }) => status !== 'failed');
  const { issues } = summarizeDocuments(useActionableDocuments(home.documents), useCurrentTime());
  const missingRow = issues.find(({ issue }) => issue === 'missing')?.row;

  if (!home.isProfileCompleted)
    return {
      title: t('profile.title'),
      subtitle: t('profile.subtitle'),
      actionLabel: t('complete'),
      icon: ArrowRight,
      path: '/profile',
    };
  if (!home.hasCv && !hasQueuedCv)
    return {
      title: t('cv.title'),
      subtitle: t('cv.subtitle'),
      actionLabel: t('add'),
      icon: Upload,
      path: '/cv',
    };
  if (missingRow && missingRow.type !== 'driving_licence' && missingRow.type !== 'other') {
    const { type } = missingRow;
    return {
      title: t(`${type}.title`),
      subtitle: t(`${type}.subtitle`),
      actionLabel: t('add'),
      icon: Camera,
      path: getDocumentPath(missingRow),
      isDocument: true,
    };
  }
  return {
    title: t('offers.title'),
    subtitle: t('offers.subtitle'),
    actionLabel: t('search'),
    icon: Search,
    path: '/offers',
  };
}
