import { LANGUAGE_NAMES } from "@incotro/locales/language-names";
import { useNavigation } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import Bell from "lucide-react-native/icons/bell";
import FileText from "lucide-react-native/icons/file-text";
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import Languages from "lucide-react-native/icons/languages";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Truck from "lucide-react-native/icons/truck";
import UserRound from "lucide-react-native/icons/user-round";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Page } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useMe } from "@/hooks/me";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { useOpenLegalPage } from "@/hooks/use-legal-pages";
import { useLanguage } from "@/store/preferences";
import { wrappableEmail } from "@/utils/wrappable-email";
import { DownloadRow } from "./DownloadRow";
import { NotificationsDenied } from "./NotificationsDenied";
import { SignOutRow } from "./SignOutRow";

export function AccountOverview(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const me = useMe();
  const language = useLanguage();
  const openLegalPage = useOpenLegalPage();
  const isCramped = useIsCramped();
  return (
    <Page warm title={t("common.tabs.account")}>
      <NotificationsDenied />
      <Card>
        <Row gap={space.lg}>
          {!isCramped && <Avatar name={me.displayName} size={60} />}
          <Column grow gap={2}>
            <Text variant="heading" numberOfLines={2}>
              {me.displayName}
            </Text>
            <Text variant="small">{wrappableEmail(me.email)}</Text>
          </Column>
        </Row>
      </Card>
      <ListGroup title={t("account.sections.settings")}>
        <ListRow
          icon={UserRound}
          label={t("account.profile.title")}
          onPress={() => navigate("EditProfile")}
        />
        <ListRow
          icon={Bell}
          label={t("account.notifications.title")}
          onPress={() => navigate("NotificationSettings")}
        />
        <ListRow
          icon={Languages}
          label={t("account.language")}
          value={LANGUAGE_NAMES[language]}
          onPress={() => navigate("LanguageSettings")}
        />
        <ListRow
          icon={FingerprintPattern}
          label={t("account.passkeys.title")}
          onPress={() => navigate("Passkeys")}
        />
        <ListRow
          icon={Truck}
          label={t("account.carrier.title")}
          hint={me.roles.includes("carrier") ? undefined : t("account.carrier.invite")}
          onPress={() => navigate("CarrierSettings")}
        />
      </ListGroup>
      <ListGroup title={t("account.sections.privacy")}>
        <ListRow
          icon={Ban}
          label={t("safety.blocked.title")}
          onPress={() => navigate("BlockedPeople")}
        />
        <DownloadRow />
        <ListRow
          icon={FileText}
          label={t("account.terms")}
          onPress={() => openLegalPage("terms")}
        />
        <ListRow
          icon={ShieldCheck}
          label={t("account.privacy")}
          onPress={() => openLegalPage("privacy")}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <ListRow
          icon={UserRoundX}
          tone="danger"
          label={t("account.deletion.title")}
          onPress={() => navigate("DeleteAccount")}
        />
      </ListGroup>
    </Page>
  );
}
