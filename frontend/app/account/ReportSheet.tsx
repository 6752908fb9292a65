import { LIMITS } from "@incotro/domain/limits";
import { newReport, REPORT_REASONS, type ReportSubject } from "@incotro/domain/safety";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ChoiceList } from "@/components/ui/ChoiceList";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { FormTextField } from "@/components/ui/FormTextField";
import { Sheet } from "@/components/ui/Sheet";
import { showToast } from "@/components/ui/Toasts";
import { useReport } from "@/hooks/safety";
import { useFormChoice } from "@/hooks/use-form-choice";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { confirmDiscard } from "@/hooks/use-unsaved-guard";

interface ReportSheetProps {
  subject: ReportSubject;
  subjectId: string;
  onClose: () => void;
}

export function ReportSheet({ subject, subjectId, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const report = useReport();
  const form = useSchemaForm(newReport, { subject, subjectId, comment: "" });
  const reason = useFormChoice(form.control, "reason");

  const send = form.handleSubmit((body) =>
    report.mutate(body, {
      onSuccess: () => {
        showToast({ title: t("safety.sent") });
        onClose();
      },
    }),
  );

  async function close(): Promise<void> {
    if (!form.getValues("comment") || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={t(`safety.report.${subject}`)}
      onClose={close}
      footer={
        <>
          <ErrorBanner error={report.error} />
          <Button label={t("safety.send")} busy={report.isPending} onPress={send} />
        </>
      }
    >
      <ChoiceList
        label={t("safety.why")}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`safety.reason.${value}`) }))}
        {...reason}
      />
      <FormTextField
        control={form.control}
        name="comment"
        label={t("safety.comment")}
        hint={t("safety.private")}
        limit={LIMITS.commentLength}
        multiline
      />
    </Sheet>
  );
}
