import type { CarrierProfile } from "@incotro/domain/carriers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Fact } from "@/components/ui/Fact";
import { Page } from "@/components/ui/Page";
import { RingedIcon } from "@/components/ui/RingedIcon";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { hasCoverage } from "./coverage";
import { useVerificationNotice } from "./verification";
import { WithMyCarrier } from "./WithMyCarrier";

export function CarrierVerification({
  navigation,
}: ScreenProps<"CarrierVerification">): ReactElement {
  const { t } = useTranslation();

  function goOn(carrier: CarrierProfile): void {
    if (hasCoverage(carrier)) navigation.goBack();
    else navigation.replace("CarrierCoverage", { onboarding: true });
  }

  return (
    <WithMyCarrier title={t("carrier.check.page")}>
      {(carrier) => (
        <CheckResult
          carrier={carrier}
          onContinue={() => goOn(carrier)}
          onChange={() => navigation.replace("CarrierOnboarding")}
        />
      )}
    </WithMyCarrier>
  );
}

interface CheckResultProps {
  carrier: CarrierProfile;
  onContinue: () => void;
  onChange: () => void;
}

function CheckResult({ carrier, onContinue, onChange }: CheckResultProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone, title, message } = useVerificationNotice(carrier);
  const footer =
    carrier.verification === "rejected" ? (
      <Button label={t("common.retry")} onPress={onChange} />
    ) : (
      <>
        <Button
          label={t(hasCoverage(carrier) ? "common.done" : "common.continue")}
          onPress={onContinue}
        />
        <Button label={t("carrier.check.change")} variant="ghost" compact onPress={onChange} />
      </>
    );

  return (
    <Page warm title={t("carrier.check.page")} footer={footer}>
      <RingedIcon icon={icon} tone={tone} />
      <Column gap={space.sm} aria-live="polite">
        <Text role="heading" variant="title" center>
          {title}
        </Text>
        <Text color="textMuted" center>
          {message}
        </Text>
      </Column>
      <Card>
        <Fact label={t("carrier.company.name")} value={carrier.companyName} />
        <Fact label={t("carrier.company.taxId")} value={carrier.taxId} />
        {carrier.verifiedAt && (
          <Fact label={t("carrier.check.on")} value={format.dateOf(carrier.verifiedAt)} />
        )}
      </Card>
      {carrier.verification !== "verified" && <Banner message={t("carrier.check.browseOnly")} />}
    </Page>
  );
}
