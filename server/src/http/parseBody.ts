import express, { type Request } from 'express';
import type { z } from 'zod';
import { HttpError } from './httpError';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Routes that take photos or a chat set their own limit. */
export const readJsonBody = express.json({ limit: '64kb' });

export function describeIssues(issues: z.core.$ZodIssue[]): string {
  return issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`).join('; ');
}

export function parseBody<Body>(request: Request, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(request.body);
  if (!result.success) {
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    throw new HttpError('invalid_request', describeIssues(issues));
  }
  return result.data;
}
