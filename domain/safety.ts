import { z } from "zod";

import { idSchema, instantSchema, text } from "./fields";
import { LIMITS } from "./limits";

export const REPORT_SUBJECTS = ["request", "message", "review", "profile"] as const;
export type ReportSubject = (typeof REPORT_SUBJECTS)[number];

export const REPORT_REASONS = ["fraud", "abuse", "illegal", "spam", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const newReport = z.object({
  subject: z.enum(REPORT_SUBJECTS),
  subjectId: idSchema,
  reason: z.enum(REPORT_REASONS),
  comment: text(LIMITS.commentLength).default(""),
});
export type NewReport = z.infer<typeof newReport>;

export const blockSchema = z.object({
  userId: idSchema,
  name: z.string().nullable(),
  createdAt: instantSchema,
});
export type Block = z.infer<typeof blockSchema>;
