import { z } from 'zod';

/** Longer lines are cut off in a notification. */
const MAX_LINE_LENGTH = 140;

export const motivationSchema = z.object({ line: z.string().trim().min(1).max(MAX_LINE_LENGTH) });
