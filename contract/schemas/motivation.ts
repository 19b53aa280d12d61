import { z } from 'zod/v3';

export const motivationSchema = z.object({ line: z.string().min(1) });
