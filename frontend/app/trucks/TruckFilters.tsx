import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DayField } from "@/components/DayField";
import { Column } from "@/components/ui/Column";
import { Picker } from "@/components/ui/Picker";
import { Row } from "@/components/ui/Row";
import { space } from "@/constants/theme";
import type { TruckFilter } from "@/hooks/empty-vehicles";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { useRegionOptions } from "@/hooks/use-region-options";

interface TruckFiltersProps {
  filter: TruckFilter;
  onChange: (filter: TruckFilter) => void;
}

export function TruckFilters({ filter, onChange }: TruckFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { regions } = useRegionOptions();
  const end = useIsCramped() ? styles.wholeLine : styles.end;
  const options = [{ value: undefined, label: t("carrier.trucks.anywhere") }, ...regions];

  return (
    <Column>
      <Row wrap gap={space.sm} rowGap={space.md} style={styles.ends}>
        <View style={end}>
          <Picker
            label={t("carrier.from")}
            options={options}
            value={filter.origin}
            onChange={(origin) => onChange({ ...filter, origin })}
          />
        </View>
        <View style={end}>
          <Picker
            label={t("carrier.to")}
            options={options}
            value={filter.destination}
            onChange={(destination) => onChange({ ...filter, destination })}
          />
        </View>
      </Row>
      <DayField
        label={t("carrier.date")}
        placeholder={t("carrier.trucks.anyDay")}
        value={filter.date}
        onChange={(date) => onChange({ ...filter, date })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  ends: { alignItems: "flex-start" },
  end: { flexBasis: 160, flexGrow: 1 },
  wholeLine: { width: "100%" },
});
