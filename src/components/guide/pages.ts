import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import BookOpen from 'lucide-react-native/icons/book-open';
import DoorOpen from 'lucide-react-native/icons/door-open';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';

export const GUIDE_PAGES = [
  'firstVisit',
  'whatToBring',
  'etiquette',
  'spotting',
  'meetingSafely',
  'glossary',
] as const;
export type GuidePage = (typeof GUIDE_PAGES)[number];

export const guideIcons: Record<GuidePage, LucideIcon> = {
  firstVisit: DoorOpen,
  whatToBring: Backpack,
  etiquette: Sparkles,
  spotting: HandHelping,
  meetingSafely: ShieldCheck,
  glossary: BookOpen,
};
