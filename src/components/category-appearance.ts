import type { LucideIcon } from 'lucide-react-native';
import Bed from 'lucide-react-native/icons/bed';
import Fuel from 'lucide-react-native/icons/fuel';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Package from 'lucide-react-native/icons/package';
import Percent from 'lucide-react-native/icons/percent';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import Truck from 'lucide-react-native/icons/truck';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import { type BuiltInCategoryId, isBuiltInCategoryId } from '@/domain/categories';
import type { ColorToken } from '@/theme/use-theme-colors';

interface CategoryAppearance {
  icon: LucideIcon;
  color: ColorToken;
}

const BUILT_IN_APPEARANCES: Record<BuiltInCategoryId, CategoryAppearance> = {
  freight: { icon: Truck, color: 'freight' },
  fuel: { icon: Fuel, color: 'fuel' },
  toll: { icon: Ticket, color: 'toll' },
  maintenance: { icon: Wrench, color: 'maintenance' },
  food: { icon: Utensils, color: 'food' },
  lodging: { icon: Bed, color: 'lodging' },
  commission: { icon: Percent, color: 'commission' },
  other: { icon: Package, color: 'other' },
  'other-revenue': { icon: HandCoins, color: 'freight' },
};

export function getCategoryAppearance(categoryId: string): CategoryAppearance {
  return isBuiltInCategoryId(categoryId) ? BUILT_IN_APPEARANCES[categoryId] : { icon: Tag, color: 'other' };
}
