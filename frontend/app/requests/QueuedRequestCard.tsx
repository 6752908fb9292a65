import { StackActions, useNavigation } from "@react-navigation/native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DraftHeading } from "@/app/post-request/DraftHeading";
import { PhotoStrip } from "@/components/PhotoStrip";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { confirm } from "@/components/ui/Confirmation";
import { Row } from "@/components/ui/Row";
import { space } from "@/constants/theme";
import { useDiscardDraft } from "@/hooks/drafts";
import { useOutboxActions } from "@/hooks/outbox";
import { useErrorText, useFieldErrorText } from "@/hooks/use-error-text";
import { useIsOnline } from "@/hooks/use-is-online";
import { saveEmergencyDraft, saveRequestDraft, useDrafts } from "@/store/drafts";
import type { OutboxItem } from "@/store/outbox";
import { draftOf, firstStepWith } from "@/utils/request-draft";
import { DiscardDraftButton } from "@/app/post-request/DiscardDraftButton";

interface QueuedRequestCardProps {
  item: OutboxItem<"request">;
}

function Progress({ item: { refusal } }: QueuedRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const fieldText = useFieldErrorText();
  const isOnline = useIsOnline();
  if (refusal) {
    const [cause] = Object.values(refusal.fields ?? {});
    return (
      <Banner
        tone="danger"
        title={t("request.queued.refused")}
        message={fieldText(cause) ?? errorText(refusal.code)}
      />
    );
  }
  if (!isOnline) return <Banner icon={CloudOff} message={t("request.queued.offline")} />;
  return <Banner tone="brand" icon={CloudUpload} message={t("request.queued.sending")} />;
}

/** A finished request that the server does not have yet. */
export function QueuedRequestCard({ item }: QueuedRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutboxActions();
  const hasOtherDraft = useDrafts((drafts) => drafts.request !== null);
  const discardOtherDraft = useDiscardDraft();
  const { id, refusal } = item;
  const draft = draftOf(item.body, item.photos);
  const backToTabs = (): void => navigation.dispatch(StackActions.popTo("Tabs"));

  async function fix(): Promise<void> {
    const isEmergency = draft.type === "assistance";
    if (isEmergency) {
      saveEmergencyDraft(draft);
    } else {
      const question = {
        title: t("post.draft.exists"),
        message: t("post.draft.onlyOne"),
        confirmLabel: t("post.draft.replace"),
        destructive: true,
      };
      if (hasOtherDraft && !(await confirm(question))) return;
      discardOtherDraft();
      saveRequestDraft({ ...draft, step: firstStepWith(refusal?.fields) ?? "what" });
    }
    backToTabs();
    outbox.takeBack(id);
    navigation.navigate(isEmergency ? "Emergency" : "PostRequest");
  }

  function discard(): void {
    backToTabs();
    outbox.discard(id);
  }

  return (
    <Card>
      <DraftHeading draft={draft} />
      <PhotoStrip photos={item.photos} />
      <Progress item={item} />
      <Row wrap gap={space.sm} style={styles.actions}>
        <DiscardDraftButton onDiscard={discard} />
        {refusal && (
          <Button
            compact
            variant={refusal.fields ? "primary" : "secondary"}
            label={t("common.edit")}
            onPress={fix}
          />
        )}
        {refusal && !refusal.fields && (
          <Button compact label={t("request.queued.send")} onPress={() => outbox.retry(id)} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: "flex-end" } });
