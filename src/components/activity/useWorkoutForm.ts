import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { AnalysedExercise, WorkoutType } from '../../../contract/analysis';
import { MINUTE_MS, toLocalDate } from '../../domain/dates';
import { convertFromKm, convertToKm } from '../../domain/units';
import { DISTANCE_LIMITS, DURATION_LIMITS, hasDistance, type Workout } from '../../domain/workouts';
import { useDependencies } from '../../hooks/useDependencies';
import { useNumberField, validateFields } from '../../hooks/useNumberField';
import { useProfile } from '../../store/hooks';
import { useKcalField } from './useKcalField';

const DEFAULT_TYPE: WorkoutType = 'walk';
const DEFAULT_DURATION_MIN = 30;

type WorkoutStart = Pick<Workout, 'date' | 'startedAtMs'>;

function toWorkoutStart(startedAtMs: number): WorkoutStart {
  return { date: toLocalDate(startedAtMs), startedAtMs };
}

/** Holds the values of a new workout, or the edits to `stored`. */
export function useWorkoutForm(stored?: Workout) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { distanceUnit } = useProfile();
  const initialType = stored?.type ?? DEFAULT_TYPE;

  const [id] = useState(() => stored?.id ?? createUuid());
  const [type, setType] = useState(initialType);
  const [source, setSource] = useState(stored?.source ?? 'manual');
  const [pickedStart, setPickedStart] = useState<WorkoutStart | null>(null);
  const duration = useNumberField({
    defaultValue: stored?.durationMin ?? DEFAULT_DURATION_MIN,
    limits: DURATION_LIMITS,
    unit: t('units.min'),
  });
  const distance = useNumberField({
    defaultValue: stored?.distanceKm ? convertFromKm(stored.distanceKm, distanceUnit) : null,
    limits: DISTANCE_LIMITS[distanceUnit],
    unit: t(`units.${distanceUnit}`),
    isOptional: true,
  });

  const durationMin = duration.value ?? 0;
  const distanceKm =
    hasDistance(type) && distance.value ? convertToKm(distance.value, distanceUnit) : null;
  // A new workout ends now, until the user picks its start.
  const { date, startedAtMs } =
    pickedStart ?? stored ?? toWorkoutStart(clock.getNowMs() - durationMin * MINUTE_MS);
  const values = { id, date, startedAtMs, type, durationMin, distanceKm, source };
  const kcal = useKcalField(values, stored?.isKcalCustom ? stored.kcal : null);
  const visibleFields = hasDistance(type) ? [duration, distance, kcal] : [duration, kcal];

  return {
    values,
    duration,
    distance,
    kcal,
    isEdited:
      type !== initialType || pickedStart !== null || visibleFields.some(field => field.isEdited),
    setType,
    setStart: (startMs: number) => setPickedStart(toWorkoutStart(startMs)),
    applySuggestion(suggestion: AnalysedExercise) {
      setType(suggestion.type);
      duration.setText(String(suggestion.durationMin));
      setSource('photo');
    },
    /** Returns null, and shows the errors, if a field is invalid. */
    validateWorkout(): Workout | null {
      const isValid = validateFields(visibleFields);
      return isValid && kcal.value !== null
        ? { ...values, kcal: kcal.value, isKcalCustom: kcal.isCustom }
        : null;
    },
  };
}
