import type { Sector } from '@relais/contracts';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Factory from 'lucide-react-native/icons/factory';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Headset from 'lucide-react-native/icons/headset';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import Package from 'lucide-react-native/icons/package';
import Palette from 'lucide-react-native/icons/palette';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sprout from 'lucide-react-native/icons/sprout';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import { IconTile, type IconTileProps } from '../../../design-system';

const SECTOR_STYLES: Record<Sector, IconTileProps> = {
  logistics: { icon: Package, tone: 'logistics' },
  industry: { icon: Factory, tone: 'industry' },
  construction: { icon: HardHat, tone: 'construction' },
  hospitality: { icon: ChefHat, tone: 'hospitality' },
  transport: { icon: Truck, tone: 'transport' },
  retail: { icon: ShoppingBag, tone: 'retail' },
  healthcare: { icon: HeartPulse, tone: 'healthcare' },
  office: { icon: Headset, tone: 'office' },
  maintenance: { icon: Wrench, tone: 'industry' },
  personal_services: { icon: HandHeart, tone: 'hospitality' },
  agriculture: { icon: Sprout, tone: 'retail' },
  information_technology: { icon: Laptop, tone: 'transport' },
  finance: { icon: Landmark, tone: 'office' },
  arts_media: { icon: Palette, tone: 'construction' },
};

export function SectorTile({
  sector,
  size,
}: {
  sector: Sector;
  size?: IconTileProps['size'];
}): ReactElement {
  return <IconTile {...SECTOR_STYLES[sector]} size={size} />;
}
