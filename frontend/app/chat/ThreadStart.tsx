import type { Message, Thread } from "@incotro/domain/chat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Column } from "@/components/ui/Column";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import type { PagedQuery } from "@/hooks/paged-list";
import { useErrorText } from "@/hooks/use-error-text";
import { useIsOnline } from "@/hooks/use-is-online";
import { useColors } from "@/hooks/use-theme";
import { useThreadTitles } from "./use-thread-titles";

interface ThreadStartProps {
  messages: PagedQuery<Message>;
  thread: Thread;
}

/** What stands above the oldest message on screen: more to come, or the thread's beginning. */
export function ThreadStart({ messages, thread }: ThreadStartProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const { topic, icon } = useThreadTitles(thread);
  const isComplete = messages.data !== undefined && !messages.hasNextPage;

  if (isComplete) {
    return (
      <Column center gap={space.sm} style={styles.spaced}>
        <IconTile icon={icon} size={56} round />
        <Text variant="strong" color="heading" center>
          {topic}
        </Text>
        {!thread.readOnly && (
          <Text variant="small" center>
            {thread.booked ? t("chat.start.booked") : t("chat.start.open")}
          </Text>
        )}
      </Column>
    );
  }
  if (!isOnline)
    return (
      <Text variant="small" center style={styles.spaced}>
        {t("chat.start.offline")}
      </Text>
    );
  if (messages.error && !messages.isFetching) {
    const retry = messages.data ? messages.fetchNextPage : messages.refetch;
    return (
      <Banner
        tone="danger"
        message={errorText(messages.error)}
        action={{ label: t("common.retry"), onPress: () => void retry() }}
      />
    );
  }
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={colors.primary}
      style={styles.spaced}
    />
  );
}

const styles = StyleSheet.create({ spaced: { padding: space.lg } });
