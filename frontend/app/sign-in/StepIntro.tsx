import type { ReactElement } from "react";
import { Column } from "@/components/ui/Column";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { WaitingEmergency } from "./WaitingEmergency";

interface StepIntroProps {
  title: string;
  lead: string;
  center?: boolean;
}

export function StepIntro({ title, lead, center }: StepIntroProps): ReactElement {
  return (
    <>
      <Column gap={space.sm}>
        <Text role="heading" variant="title" center={center}>
          {title}
        </Text>
        <Text color="textMuted" center={center}>
          {lead}
        </Text>
      </Column>
      <WaitingEmergency />
    </>
  );
}
