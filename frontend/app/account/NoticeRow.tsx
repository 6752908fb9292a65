import type { Notice } from "@incotro/domain/notifications";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { subjectOf } from "./notice-subject";

interface NoticeRowProps {
  notice: Notice;
}

export function NoticeRow({ notice }: NoticeRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, open } = subjectOf(notice);
  return (
    <Card onPress={open} style={styles.card}>
      <IconTile icon={icon} tone={notice.readAt ? "neutral" : "brand"} />
      <Column grow gap={space.xs}>
        <Text variant="strong">{notice.title}</Text>
        <Text variant="small" numberOfLines={3}>
          {notice.body}
        </Text>
        <Row gap={space.sm}>
          {!notice.readAt && (
            <Text variant="overline" color="highlightText">
              {t("account.notifications.new")}
            </Text>
          )}
          <Text variant="caption">{format.age(notice.createdAt)}</Text>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: space.md, padding: space.lg },
});
