import type { ReportSubject } from "@incotro/domain/safety";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "@/components/ui/Confirmation";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { showToast } from "@/components/ui/Toasts";
import { useBlock } from "@/hooks/safety";
import { useHiding } from "@/hooks/use-hiding";
import { ReportSheet } from "./ReportSheet";

export interface SafetyTarget {
  subject: ReportSubject;
  subjectId: string;
  /** The person behind the subject. With one, the sheet also offers to block them. */
  userId?: string;
  onBlocked?: () => void;
}

interface SafetySheetProps extends SafetyTarget {
  onClose: () => void;
}

export function SafetySheet({
  subject,
  subjectId,
  userId,
  onBlocked,
  onClose,
}: SafetySheetProps): ReactElement {
  const { t } = useTranslation();
  const block = useBlock();
  const [reporting, setReporting] = useState(false);
  const { onHidden, hideThen } = useHiding();

  async function askToBlock(blockedId: string): Promise<void> {
    const confirmed = await confirm({
      title: t("safety.block.question"),
      message: t("safety.block.effect"),
      confirmLabel: t("safety.block.confirm"),
      destructive: true,
    });
    if (!confirmed) return;
    block.mutate(blockedId, {
      onSuccess: () => {
        showToast({ title: t("safety.block.done") });
        onClose();
        onBlocked?.();
      },
    });
  }

  if (reporting || !userId)
    return <ReportSheet subject={subject} subjectId={subjectId} onClose={onClose} />;
  return (
    <Sheet visible title={t("safety.menu")} onClose={onClose} onHidden={onHidden}>
      <ErrorBanner error={block.error} />
      <ListGroup>
        <ListRow
          icon={Flag}
          label={t(`safety.report.${subject}`)}
          onPress={() => hideThen(() => setReporting(true))}
        />
        <ListRow
          icon={Ban}
          tone="danger"
          label={t("safety.block.action")}
          busy={block.isPending}
          onPress={() => askToBlock(userId)}
        />
      </ListGroup>
    </Sheet>
  );
}
