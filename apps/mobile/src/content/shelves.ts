import type { Tone } from '../theme';
import type { GuideShelf } from './articles';

interface ShelfAppearance {
  tone: Tone;
  /** Image keys. Every cover shows a bump or a baby. */
  cover: string;
  icon: string;
  /** Replaces an `icon` that suggests a baby after a loss. */
  iconAfterLoss?: string;
}

export const SHELVES: Record<GuideShelf, ShelfAppearance> = {
  tips: { tone: 'warning', cover: 'covers/tips', icon: 'topics/light-bulb' },
  recommendations: { tone: 'success', cover: 'covers/recommendations', icon: 'topics/green-salad' },
  precautions: { tone: 'secondary', cover: 'covers/precautions', icon: 'topics/shield' },
  birth: {
    tone: 'accent',
    cover: 'covers/labour-and-birth',
    icon: 'topics/teddy-bear',
    iconAfterLoss: 'topics/hospital',
  },
  newParents: { tone: 'success', cover: 'covers/new-parents', icon: 'topics/handshake' },
};

export function getShelfIconKey(shelf: GuideShelf, isAfterLoss: boolean): string {
  const { icon, iconAfterLoss = icon } = SHELVES[shelf];
  return isAfterLoss ? iconAfterLoss : icon;
}
