import { z } from 'zod/v3';
import { MAX_DURATION_MIN, MAX_ITEM_KCAL, WORKOUT_TYPES } from '../../../contract/analysis';
import { MAX_COACH_REPLY_LENGTH } from '../../../contract/coach';
import { BADGE_CODES } from '../badges';
import { PHOTO_DIRECTORY } from '../meals';
import { INACTIVITY_MIN_OPTIONS } from '../reminders/reminderSettings';
import { STEP_INTERVAL_MS } from '../steps';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../weight';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from './backup';

// These limits are wider than those of the forms, so that every stored record can be imported.
const MIN_DATE = '1900-01-01';
const MAX_QUANTITY = 10_000_000;
const MAX_NAME_LENGTH = 1000;
const MAX_INSTANT_MS = Date.UTC(9999, 0, 1);

/** Allows no dot or slash, because a meal's id is also the name of its photo file. */
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const dateSchema = z
  .string()
  .date()
  .refine(date => date >= MIN_DATE, `must not precede ${MIN_DATE}`);
const instantSchema = z.number().int().min(Date.parse(MIN_DATE)).max(MAX_INSTANT_MS);
const nameSchema = z.string().max(MAX_NAME_LENGTH);
const quantitySchema = z.number().min(0).max(MAX_QUANTITY);
const countSchema = quantitySchema.int();
const goalSchema = countSchema.positive();
const kgSchema = z.number().min(MIN_WEIGHT_KG).max(MAX_WEIGHT_KG);
const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm');

function createUniqueListSchema<Item>(itemSchema: z.ZodType<Item>, key: keyof Item & string) {
  return z
    .array(itemSchema)
    .refine(
      items => new Set(items.map(item => item[key])).size === items.length,
      `${key} must be unique`,
    );
}

const profileSchema = z.object({
  isOnboarded: z.boolean(),
  heightCm: quantitySchema.positive().nullable(),
  sex: z.enum(['female', 'male']).nullable(),
  birthYear: countSchema.nullable(),
  customStrideCm: quantitySchema.positive().nullable(),
  weightUnit: z.enum(['kg', 'lb']),
  distanceUnit: z.enum(['km', 'mi']),
  lengthUnit: z.enum(['cm', 'in']),
  weekStartDay: z.union([z.literal(0), z.literal(1), z.literal(6)]),
  stepGoal: goalSchema,
  weeklyStepGoal: goalSchema,
  kcalTarget: goalSchema,
  pastKcalTargets: z.array(z.object({ endDate: dateSchema, kcal: goalSchema })),
  weightTarget: z
    .object({
      targetKg: kgSchema,
      startKg: kgSchema,
      startEntryDate: dateSchema,
      startDate: dateSchema,
    })
    .nullable(),
});

const reminderSettingsSchema = z.object({
  isNudgeEnabled: z.boolean(),
  inactivityMin: z
    .number()
    .refine(value => INACTIVITY_MIN_OPTIONS.some(option => option === value)),
  quietStart: timeOfDaySchema,
  quietEnd: timeOfDaySchema,
  days: z.array(z.number().int().min(0).max(6)).max(7),
  weighInTime: timeOfDaySchema.nullable(),
});

const stepDaySchema = z.object({
  date: dateSchema,
  stepGoal: goalSchema,
  startMs: instantSchema.multipleOf(STEP_INTERVAL_MS),
  stepCounts: z.array(countSchema),
});

const mealItemSchema = z.object({
  name: nameSchema,
  grams: quantitySchema.nullable(),
  kcal: countSchema.max(MAX_ITEM_KCAL),
  proteinG: quantitySchema.nullable(),
  carbsG: quantitySchema.nullable(),
  fatG: quantitySchema.nullable(),
  portionLabel: nameSchema.nullable(),
});

const mealSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    eatenAtMs: instantSchema,
    photoPath: z.string().nullable(),
    source: z.enum(['ai', 'manual']),
    status: z.enum(['complete', 'pending', 'failed']),
    items: z.array(mealItemSchema),
  })
  .refine(
    ({ id, photoPath }) => photoPath === null || photoPath === `${PHOTO_DIRECTORY}/${id}.jpg`,
    `photoPath must be ${PHOTO_DIRECTORY}/<id>.jpg`,
  );

const workoutSchema = z.object({
  id: idSchema,
  date: dateSchema,
  startedAtMs: instantSchema,
  type: z.enum(WORKOUT_TYPES),
  durationMin: z.number().int().min(1).max(MAX_DURATION_MIN),
  distanceKm: quantitySchema.nullable(),
  kcal: countSchema,
  isKcalCustom: z.boolean(),
  source: z.enum(['manual', 'photo']),
});

const weightEntrySchema = z.object({ id: idSchema, date: dateSchema, kg: kgSchema });

const badgeSchema = z.object({ code: z.enum(BADGE_CODES), earnedDate: dateSchema });

const coachMessageSchema = z.object({
  id: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string().max(MAX_COACH_REPLY_LENGTH),
  createdAtMs: instantSchema,
});

export const backupSchema: z.ZodType<Backup> = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAtMs: instantSchema,
  settings: z.object({
    profile: profileSchema,
    reminderSettings: reminderSettingsSchema,
    widgetChoice: z.enum(['steps', 'calories']),
  }),
  records: z.object({
    stepDays: createUniqueListSchema(stepDaySchema, 'date'),
    meals: createUniqueListSchema(mealSchema, 'id'),
    workouts: createUniqueListSchema(workoutSchema, 'id'),
    weightEntries: createUniqueListSchema(weightEntrySchema, 'id'),
    badges: createUniqueListSchema(badgeSchema, 'code'),
    coachMessages: createUniqueListSchema(coachMessageSchema, 'id'),
  }),
});

/** The fields that every version of the format has. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().int(),
});
