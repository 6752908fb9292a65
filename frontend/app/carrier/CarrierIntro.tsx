import { useNavigation } from "@react-navigation/native";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Repeat from "lucide-react-native/icons/repeat";
import Route from "lucide-react-native/icons/route";
import Truck from "lucide-react-native/icons/truck";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Page } from "@/components/ui/Page";
import { RingedIcon } from "@/components/ui/RingedIcon";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";

/** What an account without a carrier profile sees in its place. */
export function CarrierIntro(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page title={t("common.tabs.carrier")}>
      <Column center gap={space.sm}>
        <RingedIcon icon={Truck} size={120} />
        <Text role="heading" variant="title" center>
          {t("carrier.intro.title")}
        </Text>
        <Text color="textMuted" center>
          {t("carrier.intro.message")}
        </Text>
      </Column>
      <Button
        label={t("carrier.intro.start")}
        onPress={() => navigation.navigate("CarrierOnboarding")}
      />
      <ListGroup>
        <ListRow icon={Route} label={t("carrier.intro.loads")} />
        <ListRow icon={Repeat} label={t("carrier.intro.returns")} />
        <ListRow icon={BadgeCheck} label={t("carrier.intro.badge")} />
      </ListGroup>
    </Page>
  );
}
