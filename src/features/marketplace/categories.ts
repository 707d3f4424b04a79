import Briefcase from 'lucide-react-native/icons/briefcase';
import Coffee from 'lucide-react-native/icons/coffee';
import Factory from 'lucide-react-native/icons/factory';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Laptop from 'lucide-react-native/icons/laptop';
import Palette from 'lucide-react-native/icons/palette';
import Printer from 'lucide-react-native/icons/printer';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from '../../shared/i18n';
import type { IconComponent } from '../../shared/ui';

/** A listing stores one of these keys, so that each member reads it in their own language. */
const CATEGORY_ICONS = {
  it: Laptop,
  design: Palette,
  printing: Printer,
  professional: Briefcase,
  manufacturing: Factory,
  logistics: Truck,
  food: Coffee,
  facilities: Wrench,
  health: HeartPulse,
  other: Store,
};

export const CATEGORIES = Object.keys(CATEGORY_ICONS);

/** The API also accepts free text as a category. */
function isKnownCategory(
  category: string,
): category is keyof typeof CATEGORY_ICONS {
  return CATEGORIES.includes(category);
}

export function getCategoryIcon(category: string): IconComponent {
  return CATEGORY_ICONS[isKnownCategory(category) ? category : 'other'];
}

export function useCategoryLabel(): (category: string) => string {
  const { t } = useTranslation('marketplace');
  return category =>
    isKnownCategory(category) ? t(`categories.${category}`) : category;
}
