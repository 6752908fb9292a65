import type { Message } from "@incotro/domain/chat";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Flag from "lucide-react-native/icons/flag";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafetySheet } from "@/app/account/SafetySheet";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useHiding } from "@/hooks/use-hiding";

interface MessageMenuProps {
  message: Message;
  canReport: boolean;
  onClose: () => void;
}

export function MessageMenu({ message, canReport, onClose }: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const [reporting, setReporting] = useState(false);
  const { onHidden, hideThen } = useHiding();

  function copy(): void {
    void setStringAsync(message.text);
    onClose();
  }

  if (reporting) {
    return (
      <SafetySheet
        subject="message"
        subjectId={message.id}
        userId={message.senderId}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={t("chat.message")} onClose={onClose} onHidden={onHidden}>
      <ListGroup>
        {message.text !== "" && <ListRow icon={Copy} label={t("chat.copy")} onPress={copy} />}
        {canReport && (
          <ListRow
            icon={Flag}
            tone="danger"
            label={t("safety.menu")}
            onPress={() => hideThen(() => setReporting(true))}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
