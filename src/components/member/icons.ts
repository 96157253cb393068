import type { CheckInStatus, Goal, Slot, TrainingStyle } from '@liftkin/domain';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Coffee from 'lucide-react-native/icons/coffee';
import Cog from 'lucide-react-native/icons/cog';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Handshake from 'lucide-react-native/icons/handshake';
import Headphones from 'lucide-react-native/icons/headphones';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Medal from 'lucide-react-native/icons/medal';
import Moon from 'lucide-react-native/icons/moon';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Timer from 'lucide-react-native/icons/timer';
import UsersRound from 'lucide-react-native/icons/users-round';
import Weight from 'lucide-react-native/icons/weight';

export const goalIcons: Record<Goal, LucideIcon> = {
  strength: Dumbbell,
  muscle: BicepsFlexed,
  fat_loss: Flame,
  endurance: HeartPulse,
  general: Activity,
};

export const slotIcons: Record<Slot, LucideIcon> = {
  early_morning: Sunrise,
  morning: Coffee,
  midday: Sun,
  afternoon: CloudSun,
  evening: Sunset,
  late: Moon,
};

export const styleIcons: Record<TrainingStyle, LucideIcon> = {
  powerlifting: Weight,
  bodybuilding: BicepsFlexed,
  olympic_lifting: Medal,
  calisthenics: PersonStanding,
  conditioning: Timer,
  running: Footprints,
  machines: Cog,
  classes: UsersRound,
};

export const statusIcons: Record<CheckInStatus, LucideIcon> = {
  new_here: Sprout,
  open_to_partner: Handshake,
  need_spot: HandHelping,
  solo: Headphones,
};
