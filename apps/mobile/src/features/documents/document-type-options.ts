import type { DocumentType } from '@relais/contracts';
import CarFront from 'lucide-react-native/icons/car-front';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { IconComponent } from '../../design-system';
import type { GuideFormat } from '../capture/crop-geometry';

interface DocumentTypeOptions {
  icon: IconComponent;
  guideFormat: GuideFormat;
}

export const DOCUMENT_TYPE_OPTIONS: Record<DocumentType, DocumentTypeOptions> = {
  identity: { icon: IdCard, guideFormat: 'card' },
  address: { icon: House, guideFormat: 'page' },
  bank: { icon: Landmark, guideFormat: 'page' },
  health_card: { icon: HeartPulse, guideFormat: 'card' },
  medical: { icon: Stethoscope, guideFormat: 'page' },
  driving_licence: { icon: CarFront, guideFormat: 'card' },
  other: { icon: FileText, guideFormat: 'page' },
};
