import { routeKm } from "@incotro/domain/places";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RouteCard } from "@/app/places/RouteCard";
import type { RouteStopProps } from "@/app/places/RouteStop";
import { RouteMap } from "@/components/RouteMap";
import { Banner } from "@/components/ui/Banner";
import { Column } from "@/components/ui/Column";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import type { DraftForm } from "@/hooks/drafts";
import { useFormat } from "@/hooks/use-format";

type End = "pickup" | "dropoff";

interface RouteFieldsProps {
  form: DraftForm;
}

export function RouteFields({ form: { draft, change, errorAt } }: RouteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isJourney = draft.type !== "assistance";
  const { pickup } = draft;
  const dropoff = isJourney ? draft.dropoff : null;
  const km = pickup && dropoff ? routeKm(pickup, dropoff) : null;

  const stop = (end: End): RouteStopProps => ({
    label: t(isJourney ? `common.${end}` : "common.location"),
    place: draft[end],
    error: errorAt(end),
    // Moving the pin keeps the street line that was typed for it.
    onChange: (place, address = draft[end]?.address) => change({ [end]: { ...place, address } }),
  });

  return (
    <Column>
      {isJourney ? (
        <RouteCard
          from={stop("pickup")}
          to={stop("dropoff")}
          onSwap={() => change({ pickup: dropoff, dropoff: pickup })}
        />
      ) : (
        <RouteCard from={stop("pickup")} />
      )}
      {pickup && <RouteMap from={pickup} to={dropoff} />}
      {km === 0 && <Banner message={t("post.sameSpot")} />}
      {km !== null && km > 0 && (
        <Text variant="label" color="heading" center>
          {t("post.straightLine", { distance: format.km(km) })}
        </Text>
      )}
    </Column>
  );
}

export function StreetFields({
  form: { draft, change, errorAt },
}: RouteFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const isJourney = draft.type !== "assistance";
  const ends: End[] = isJourney ? ["pickup", "dropoff"] : ["pickup"];
  const placed = ends.filter((end) => draft[end]);
  if (placed.length === 0) return null;

  return (
    <Section title={t("post.street.title")} hint={t("post.street.hint")}>
      {placed.map((end) => (
        <TextField
          key={end}
          label={t(isJourney ? `post.street.${end}` : "post.street.title")}
          hideLabel={!isJourney}
          autoComplete="street-address"
          value={draft[end]?.address ?? ""}
          onChangeText={(address) => change({ [end]: { ...draft[end], address } })}
          error={errorAt(`${end}.address`)}
        />
      ))}
    </Section>
  );
}
