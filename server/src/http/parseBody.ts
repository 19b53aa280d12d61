import express, { type Request } from 'express';
import type { Schema } from '../../../contract/schemas/common';
import { HttpError } from './httpError';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Routes that take photos or a chat set their own limit. */
export const readJsonBody = express.json({ limit: '64kb' });

export function describeIssues(issues: { path: PropertyKey[]; message: string }[]): string {
  return issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`).join('; ');
}

export function parseBody<Body>(request: Request, schema: Schema<Body>): Body {
  const result = schema.safeParse(request.body);
  if (!result.success) {
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    throw new HttpError('invalid_request', describeIssues(issues));
  }
  return result.data;
}
