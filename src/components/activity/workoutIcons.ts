import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Footprints from 'lucide-react-native/icons/footprints';
import Zap from 'lucide-react-native/icons/zap';
import type { WorkoutType } from '../../../contract/analysis';
import type { ColorName } from '../../theme';

export const WORKOUT_ICONS: Record<WorkoutType, { icon: LucideIcon; color: ColorName }> = {
  walk: { icon: Footprints, color: 'primary' },
  run: { icon: Zap, color: 'food' },
  cycle: { icon: Bike, color: 'weight' },
  strength: { icon: Dumbbell, color: 'coach' },
  other: { icon: Ellipsis, color: 'achievement' },
};
