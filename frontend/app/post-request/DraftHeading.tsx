import FilePen from "lucide-react-native/icons/file-pen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { routeText } from "@incotro/locales/formats";
import { Column } from "@/components/ui/Column";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { requestTypeIcons } from "@/constants/icons";
import { usePlaceName } from "@/hooks/places";
import type { RequestDraft } from "@/utils/request-draft";

interface DraftHeadingProps {
  draft: RequestDraft;
}

/** Names a request that the server does not have yet, by as much of it as is written. */
export function DraftHeading({
  draft: { type, pickup, dropoff },
}: DraftHeadingProps): ReactElement {
  const { t } = useTranslation();
  const from = usePlaceName(pickup);
  const to = usePlaceName(type === "assistance" ? null : dropoff);
  const route = routeText(from.name, to.name);

  return (
    <Row>
      <IconTile icon={type ? requestTypeIcons[type] : FilePen} tone="warning" size={44} />
      <Column grow gap={0}>
        <Text variant="overline" color="highlightText">
          {t("post.draft.title")}
        </Text>
        <Text variant="section">{t(type ? `terms.requestType.${type}` : "request.title")}</Text>
        {route ? <Text variant="small">{route}</Text> : null}
      </Column>
    </Row>
  );
}
