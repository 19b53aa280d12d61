import type { ModelClient } from '../../server/src/model/modelClient';
import {
  FIXED_COACH_REPLY,
  FIXED_EXERCISE,
  FIXED_MEAL_ITEMS,
  FIXED_MOTIVATION_LINE,
} from '../fakes/api/fixedReplies';

const REPLIES_BY_SCHEMA_NAME: Record<string, object> = {
  meal_analysis: { items: FIXED_MEAL_ITEMS },
  exercise_analysis: { exercise: FIXED_EXERCISE },
  motivation: { line: FIXED_MOTIVATION_LINE },
};

export const fakeModelClient: ModelClient = {
  generateText: async ({ jsonSchema }) =>
    jsonSchema ? JSON.stringify(REPLIES_BY_SCHEMA_NAME[jsonSchema.name]) : FIXED_COACH_REPLY,
};
