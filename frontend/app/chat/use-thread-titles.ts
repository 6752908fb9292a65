import type { Thread } from "@incotro/domain/chat";
import { useTranslation } from "react-i18next";

interface ThreadTitles {
  name: string;
  topic: string;
  route: string;
}

/** Who a thread is with and what it is about, in words. */
export function useThreadTitles({ other, subject }: Thread): ThreadTitles {
  const { t } = useTranslation();
  return {
    name: other.name ?? t("common.formerUser"),
    topic: subject.type ? t(`terms.requestType.${subject.type}`) : t("chat.emptyVehicle"),
    route: subject.to ? `${subject.from} → ${subject.to}` : subject.from,
  };
}
