import type { CarrierProfile } from "@incotro/domain/carriers";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import { DateTime } from "luxon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Fact } from "@/components/ui/Fact";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { vehicleTypeIcons } from "@/constants/icons";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/hooks/use-now";

interface CarrierRecordProps {
  carrier: CarrierProfile;
}

/** What a customer can judge a company by, besides its reviews. */
export function CarrierRecord({ carrier }: CarrierRecordProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = DateTime.fromMillis(useNow());
  const { registeredOn, verifiedAt, county, vehicleTypes } = carrier;

  function yearsSince(day: string): string {
    const count = Math.floor(now.diff(DateTime.fromISO(day), "years").years);
    return count < 1 ? t("carrier.profile.underAYear") : t("carrier.profile.years", { count });
  }

  return (
    <>
      {carrier.verification === "verified" && verifiedAt ? (
        <Banner
          tone="success"
          icon={BadgeCheck}
          message={t("carrier.profile.badge", { day: format.dateOf(verifiedAt) })}
        />
      ) : (
        <Banner message={t("carrier.profile.noBadge")} />
      )}
      <Card>
        <Fact
          label={t("carrier.profile.completed")}
          value={format.number(carrier.tripsCompleted)}
        />
        <Fact
          label={t("carrier.profile.backedOut")}
          value={format.number(carrier.tripsBackedOut)}
        />
        {registeredOn && (
          <Fact label={t("carrier.profile.registered")} value={yearsSince(registeredOn)} />
        )}
        {county && <Fact label={t("carrier.coverage.county")} value={format.region(county)} />}
        {carrier.taxId !== "" && <Fact label={t("carrier.company.taxId")} value={carrier.taxId} />}
      </Card>
      {vehicleTypes.length > 0 && (
        <Section title={t("carrier.coverage.vehicles")}>
          <Row wrap gap={space.sm}>
            {vehicleTypes.map((type) => (
              <Pill
                key={type}
                tone="brand"
                icon={vehicleTypeIcons[type]}
                label={t(`terms.vehicleType.${type}`)}
              />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}
