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

interface MessageMenuProps {
  message: Message;
  canReport: boolean;
  onClose: () => void;
}

export function MessageMenu({ message, canReport, onClose }: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const [reporting, setReporting] = useState(false);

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
    <Sheet visible title={t("chat.message")} onClose={onClose}>
      <ListGroup>
        {message.text !== "" && <ListRow icon={Copy} label={t("chat.copy")} onPress={copy} />}
        {canReport && (
          <ListRow
            icon={Flag}
            tone="danger"
            label={t("safety.menu")}
            onPress={() => setReporting(true)}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
