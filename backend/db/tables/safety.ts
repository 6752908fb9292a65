import type { ReportReason, ReportSubject } from "@incotro/domain/safety";
import type { GeneratedAlways } from "kysely";

export interface SafetyTables {
  reports: {
    number: GeneratedAlways<number>;
    reporter_id: string;
    subject: ReportSubject;
    subject_id: string;
    author_id: string;
    /** The subject's text when it was reported, as its author may change it afterwards. */
    content: string;
    reason: ReportReason;
    comment: string;
    created_at: Date;
    settled_at: Date | null;
  };
  operator_actions: {
    number: GeneratedAlways<number>;
    operator: string;
    action: string;
    target: string;
    reason: string;
    taken_at: Date;
  };
}
