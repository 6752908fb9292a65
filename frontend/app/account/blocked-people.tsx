import type { Block } from "@incotro/domain/safety";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { PagedList } from "@/components/ui/PagedList";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useBlocks, useUnblock } from "@/hooks/safety";
import { useFailureToast } from "@/hooks/use-failure-toast";
import { useIsCramped } from "@/hooks/use-is-cramped";

export function BlockedPeople(): ReactElement {
  const { t } = useTranslation();
  const blocks = useBlocks();
  const unblock = useUnblock();
  const onError = useFailureToast();
  const isCramped = useIsCramped();

  function renderBlock({ userId, name }: Block): ReactElement {
    return (
      <Card style={[styles.card, !isCramped && styles.row]}>
        <Text variant="strong" style={!isCramped && styles.name}>
          {name ?? t("common.formerUser")}
        </Text>
        <Button
          compact
          variant="secondary"
          label={t("safety.blocked.unblock")}
          busy={unblock.isPending && unblock.variables === userId}
          onPress={() => unblock.mutate(userId, { onError })}
        />
      </Card>
    );
  }

  return (
    <Page warm scroll={false} title={t("safety.blocked.title")}>
      <PagedList
        query={blocks}
        keyOf={(block) => block.userId}
        renderItem={renderBlock}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t("safety.blocked.emptyTitle")}
            message={t("safety.blocked.emptyMessage")}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg },
  row: { flexDirection: "row", alignItems: "center" },
  name: { flex: 1 },
});
