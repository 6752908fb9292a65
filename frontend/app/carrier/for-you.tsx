import { REQUEST_TYPES, type RequestType } from "@incotro/domain/cargo";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "@/app/navigation/routes";
import { Chips } from "@/components/ui/Chips";
import { IconButton } from "@/components/ui/IconButton";
import { Page } from "@/components/ui/Page";
import { PagedList } from "@/components/ui/PagedList";
import { space } from "@/constants/theme";
import { useForYou } from "@/hooks/feeds";
import { MatchedLoadRow } from "./MatchedLoadRow";
import { NoLoads } from "./NoLoads";

export function ForYou({ navigation }: ScreenProps<"ForYou">): ReactElement {
  const { t } = useTranslation();
  const [type, setType] = useState<RequestType>();
  const loads = useForYou(type);
  const types = [
    { value: undefined, label: t("carrier.forYou.all") },
    ...REQUEST_TYPES.map((value) => ({ value, label: t(`terms.requestType.${value}`) })),
  ];

  return (
    <Page
      scroll={false}
      title={t("carrier.section.forYou")}
      action={
        <IconButton
          icon={SlidersHorizontal}
          label={t("carrier.coverage.title")}
          onPress={() => navigation.navigate("CarrierCoverage")}
        />
      }
    >
      <View style={styles.filter}>
        <Chips label={t("carrier.forYou.filter")} options={types} value={type} onChange={setType} />
      </View>
      <PagedList
        key={type}
        query={loads}
        keyOf={(load) => load.id}
        renderItem={(load) => <MatchedLoadRow load={load} />}
        empty={<NoLoads />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
