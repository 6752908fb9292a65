import type { Point } from "@incotro/domain/places";
import { openURL } from "expo-linking";
import MessageSquare from "lucide-react-native/icons/message-square";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { showToast } from "@/components/ui/Toasts";
import { i18n } from "@/i18n/load-language";
import { coordinatesOf } from "@/utils/picked-place";

function handToPhone(url: string): void {
  openURL(url).catch(() => showToast({ tone: "danger", title: i18n.t("emergency.noPhone") }));
}

export function Call112Button(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="dangerSoft"
      icon={Phone}
      label={t("emergency.call")}
      onPress={() => handToPhone("tel:112")}
    />
  );
}

interface SafetyActionsProps {
  place: Point | null;
  /** Off where the screen offers the call higher up. */
  withCall?: boolean;
}

/** What helps with no data connection at all. */
export function SafetyActions({ place, withCall = true }: SafetyActionsProps): ReactElement {
  const { t } = useTranslation();

  function text(coordinates: string): void {
    const body = encodeURIComponent(t("emergency.sms", { coordinates }));
    handToPhone(Platform.OS === "ios" ? `sms:&body=${body}` : `sms:?body=${body}`);
  }

  return (
    <Section title={t("emergency.safety")}>
      <Card>
        <Text>{t("emergency.advice")}</Text>
        {place && (
          <>
            <Text variant="heading" center selectable>
              {coordinatesOf(place)}
            </Text>
            <Button
              variant="secondary"
              icon={MessageSquare}
              label={t("emergency.sendSms")}
              onPress={() => text(coordinatesOf(place))}
            />
          </>
        )}
        {withCall && <Call112Button />}
      </Card>
    </Section>
  );
}
