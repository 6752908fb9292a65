import type { Thread } from "@incotro/domain/chat";
import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileText from "lucide-react-native/icons/file-text";
import Flag from "lucide-react-native/icons/flag";
import Truck from "lucide-react-native/icons/truck";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafetySheet } from "@/app/account/SafetySheet";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useHiding } from "@/hooks/use-hiding";
import { useThreadTitles } from "./use-thread-titles";

interface ThreadMenuProps {
  thread: Thread;
}

export function ThreadMenu({ thread }: ThreadMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { topic } = useThreadTitles(thread);
  const [sheet, setSheet] = useState<"menu" | "safety" | null>(null);
  const { onHidden, hideThen } = useHiding();
  const { requestId, side, other } = thread;
  const close = (): void => setSheet(null);

  function openRequest(id: string): void {
    close();
    const view = side === "customer" ? "RequestDetail" : "LoadDetail";
    navigation.navigate(view, { requestId: id }, { pop: true });
  }

  function openCarrier(): void {
    close();
    navigation.navigate("CarrierProfile", { carrierId: other.id });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t("chat.options")} onPress={() => setSheet("menu")} />
      <Sheet visible={sheet === "menu"} title={topic} onClose={close} onHidden={onHidden}>
        <ListGroup>
          {requestId && (
            <ListRow
              icon={FileText}
              label={t("chat.viewRequest")}
              onPress={() => openRequest(requestId)}
            />
          )}
          {side === "customer" && other.name && (
            <ListRow icon={Truck} label={t("chat.viewCarrier")} onPress={openCarrier} />
          )}
          <ListRow
            icon={Flag}
            tone="danger"
            label={t("safety.menu")}
            onPress={() => hideThen(() => setSheet("safety"))}
          />
        </ListGroup>
      </Sheet>
      {sheet === "safety" && (
        <SafetySheet subject="profile" subjectId={other.id} userId={other.id} onClose={close} />
      )}
    </>
  );
}
