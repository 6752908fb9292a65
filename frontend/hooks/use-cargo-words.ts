import type { Cargo } from "@incotro/domain/cargo";
import { useTranslation } from "react-i18next";
import { useFormat } from "./use-format";

interface CargoWords {
  /** A few words that tell this request from another of its type: "Dacia Logan", "3 rooms". */
  title: string;
  facts: { label: string; value: string | undefined }[];
}

export function useCargoWords({ type, details }: Cargo): CargoWords {
  const { t } = useTranslation();
  const format = useFormat();

  function access(floor: number, hasLift: boolean): string {
    if (floor === 0) return t("common.cargo.groundFloor");
    return t(hasLift ? "common.cargo.floorWithLift" : "common.cargo.floorNoLift", { floor });
  }

  switch (type) {
    case "vehicle": {
      const title = `${details.make} ${details.model}`;
      const facts = [
        { label: t("common.cargo.vehicle"), value: title },
        { label: t("common.cargo.service"), value: t(`terms.service.${details.service}`) },
        { label: t("common.cargo.runs"), value: t(details.runs ? "common.yes" : "common.no") },
      ];
      return { title, facts };
    }
    case "move": {
      const title = t("common.cargo.rooms", { count: details.rooms });
      const facts = [
        { label: t("common.cargo.size"), value: title },
        { label: t("common.pickup"), value: access(details.pickupFloor, details.pickupLift) },
        { label: t("common.dropoff"), value: access(details.dropoffFloor, details.dropoffLift) },
      ];
      return { title, facts };
    }
    case "freight": {
      const { weightKg, lengthCm, widthCm, heightCm, pallets } = details;
      const weight = format.kg(weightKg);
      const sides = [lengthCm, widthCm, heightCm].map(format.number).join(" × ");
      const facts = [
        { label: t("common.cargo.weight"), value: weight },
        { label: t("common.cargo.dimensions"), value: t("common.cargo.cm", { value: sides }) },
        {
          label: t("common.cargo.pallets"),
          value: pallets > 0 ? format.number(pallets) : undefined,
        },
      ];
      const palletCount = t("common.cargo.palletCount", { count: pallets });
      return { title: pallets > 0 ? `${weight} · ${palletCount}` : weight, facts };
    }
    case "assistance": {
      const { problem, road, direction, kilometre } = details;
      const title = t(`terms.problem.${problem}`);
      const facts = [
        { label: t("common.cargo.problem"), value: title },
        { label: t("common.cargo.road"), value: road },
        { label: t("common.cargo.direction"), value: direction },
        {
          label: t("common.cargo.kilometre"),
          value: kilometre === undefined ? undefined : format.number(kilometre),
        },
      ];
      return { title, facts };
    }
  }
}
