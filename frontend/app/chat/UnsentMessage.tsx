import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { confirm } from "@/components/ui/Confirmation";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useOutboxActions, useUploadProgress } from "@/hooks/outbox";
import { useErrorText, useFieldErrorText } from "@/hooks/use-error-text";
import type { OutboxItem, OutboxPhoto } from "@/store/outbox";
import { Bubble } from "./Bubble";
import { deliveryOf } from "./DeliveryMark";

interface UnsentMessageProps {
  item: OutboxItem<"message">;
  canRetry: boolean;
  onOpenPhoto: (photo: OutboxPhoto) => void;
}

export function UnsentMessage({ item, canRetry, onOpenPhoto }: UnsentMessageProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const fieldText = useFieldErrorText();
  const { retry, discard } = useOutboxActions();
  const [photo] = item.photos;
  const uploaded = useUploadProgress(photo?.file);
  const delivery = deliveryOf(item);

  async function askToDiscard(): Promise<void> {
    const question = { title: t("chat.discardMessage"), confirmLabel: t("common.discard") };
    if (await confirm({ ...question, destructive: true })) discard(item.id);
  }

  return (
    <Column gap={space.xs}>
      <Bubble
        text={item.body.text}
        photo={photo}
        footnote={
          uploaded
            ? t("chat.uploading", { percent: Math.round(uploaded * 100) })
            : t(`chat.delivery.${delivery}`)
        }
        delivery={delivery}
        onOpenPhoto={onOpenPhoto}
        onPress={askToDiscard}
      />
      {item.refusal && (
        <>
          <Text role="alert" variant="small" color="dangerText" style={styles.reason}>
            {fieldText(Object.values(item.refusal.fields ?? {})[0]) ?? errorText(item.refusal.code)}
          </Text>
          <Row wrap gap={space.sm} style={styles.actions}>
            <Button
              compact
              variant="dangerSoft"
              label={t("common.discard")}
              onPress={askToDiscard}
            />
            {canRetry && (
              <Button
                compact
                variant="secondary"
                label={t("common.retry")}
                onPress={() => retry(item.id)}
              />
            )}
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: "right" },
  actions: { justifyContent: "flex-end" },
});
