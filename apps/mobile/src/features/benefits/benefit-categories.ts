import { BENEFIT_CATEGORIES, type BenefitCategory } from '@relais/contracts';
import Baby from 'lucide-react-native/icons/baby';
import BusFront from 'lucide-react-native/icons/bus-front';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useTranslation } from 'react-i18next';

import type { IconComponent, Option } from '../../design-system';

const CATEGORY_ICONS = {
  housing: House,
  money: PiggyBank,
  travel: BusFront,
  family: Baby,
  health: HeartPulse,
};

export function useBenefitCategories(): (Option<BenefitCategory> & { icon: IconComponent })[] {
  const { t } = useTranslation('benefits');
  return BENEFIT_CATEGORIES.map((value) => ({
    value,
    label: t(`categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
}
