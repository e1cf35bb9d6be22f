import * as z from 'zod';
import { REPORT_NOTE_MAX_LENGTH } from '../limits.js';
import { id, time, typedText } from './common.js';

export const REPORT_REASONS = ['harassment', 'nudity', 'spam', 'underage', 'fake', 'other'];

const target = z.object({
  targetType: z.enum(['user', 'post', 'comment', 'message']),
  targetId: id,
});
const reason = z.enum(REPORT_REASONS);
const note = typedText({ max: REPORT_NOTE_MAX_LENGTH }).default('');

export const reportInput = target.extend({ reason, note });

export const filedReport = z.object({ id, state: z.literal('open') });

/** A copy of what was reported, as it was then. */
const evidence = z.object({
  displayName: z.string(),
  text: z.string(),
  photoUrls: z.array(z.string()),
});

/** The open reports on one target. Reporters stay unnamed. */
export const moderationCase = target.extend({
  underage: z.boolean(),
  autoHidden: z.boolean(),
  reportCount: z.int(),
  openedAt: time,
  /** The newest reports. */
  reports: z.array(z.object({ id, reason, note: z.string(), evidence, createdAt: time })),
});

/** `suspend` also hides what was reported. */
export const decisionInput = target.extend({
  action: z.enum(['hide', 'dismiss', 'suspend']),
  note,
});

export const decision = z.object({
  id,
  action: z.enum(['hide', 'dismiss', 'suspend', 'unsuspend']),
  targetType: target.shape.targetType,
  /** Null once that account has been purged. */
  moderatorName: z.string().nullable(),
  subjectName: z.string().nullable(),
  note: z.string(),
  createdAt: time,
});

export const suspension = z.object({ id, displayName: z.string(), suspensionReason: reason });

/** Each part has the shape of the routes that it comes from. */
export const accountExport = z.record(z.string(), z.unknown());
