import type { CarrierProfile } from "@incotro/domain/carriers";
import type { CarrierSummary } from "@incotro/domain/people";
import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Rating } from "@/components/ui/Rating";
import { Text } from "@/components/ui/Text";
import { VerifiedBadge } from "@/components/VerifiedBadge";
import { space } from "@/constants/theme";

interface CarrierHeadingProps {
  carrier: CarrierProfile | CarrierSummary;
}

export function CarrierHeading({ carrier }: CarrierHeadingProps): ReactElement {
  const isVerified = "verified" in carrier ? carrier.verified : carrier.verification === "verified";
  return (
    <Card>
      <Column center gap={space.sm}>
        <Avatar name={carrier.companyName} size={72} />
        <Text role="heading" variant="heading" center>
          {carrier.companyName}
        </Text>
        {isVerified && <VerifiedBadge />}
        <Rating average={carrier.ratingAvg} count={carrier.ratingCount} />
      </Column>
    </Card>
  );
}
