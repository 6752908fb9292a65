import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DiscardDraftButton } from "@/app/post-request/DiscardDraftButton";
import { DraftHeading } from "@/app/post-request/DraftHeading";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { space } from "@/constants/theme";
import { useDiscardDraft } from "@/hooks/drafts";
import { useDrafts } from "@/store/drafts";

export function UnfinishedDraft(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Home lies under the wizard, whose typing must not wait for this card.
  const draft = useDeferredValue(useDrafts((drafts) => drafts.request));
  const discard = useDiscardDraft();
  if (!draft) return null;

  return (
    <Card>
      <DraftHeading draft={draft} />
      <Row wrap gap={space.sm} style={styles.actions}>
        <DiscardDraftButton onDiscard={discard} />
        <Button
          compact
          label={t("common.continue")}
          onPress={() => navigation.navigate("PostRequest")}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: "flex-end" } });
