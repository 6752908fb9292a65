import MessageCircle from "lucide-react-native/icons/message-circle";
import Package from "lucide-react-native/icons/package";
import Tag from "lucide-react-native/icons/tag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "@/components/ui/ListGroup";
import { Page } from "@/components/ui/Page";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useMe, useUpdateMe } from "@/hooks/me";
import { useFailureToast } from "@/hooks/use-failure-toast";
import { NotificationsDenied } from "./NotificationsDenied";

const topicIcons = { offers: Tag, messages: MessageCircle, loads: Package };

interface TopicSwitchProps {
  topic: keyof typeof topicIcons;
}

function TopicSwitch({ topic }: TopicSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { notifications } = useMe();
  const update = useUpdateMe();
  const onError = useFailureToast();
  const saving = update.isPending ? update.variables.notifications?.[topic] : undefined;
  return (
    <SwitchRow
      icon={topicIcons[topic]}
      label={t(`account.notifications.${topic}`)}
      hint={t(`account.notifications.${topic}Hint`)}
      value={saving ?? notifications[topic]}
      onChange={(on) => update.mutateAsync({ notifications: { [topic]: on } }).catch(onError)}
    />
  );
}

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page warm title={t("account.notifications.settings")}>
      <NotificationsDenied />
      <ListGroup>
        <TopicSwitch topic="offers" />
        <TopicSwitch topic="messages" />
        <TopicSwitch topic="loads" />
      </ListGroup>
      <Text variant="small" center>
        {t("account.notifications.always")}
      </Text>
    </Page>
  );
}
