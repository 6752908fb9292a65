import type { ComponentProps, ReactElement } from "react";
import { Column } from "@/components/ui/Column";
import { RingedIcon } from "@/components/ui/RingedIcon";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";

interface RingedHeadingProps extends ComponentProps<typeof RingedIcon> {
  title: string;
  /** `heading` for a title that is a whole sentence. */
  variant?: "title" | "heading";
  message: string;
}

export function RingedHeading({
  title,
  variant = "title",
  message,
  ...rings
}: RingedHeadingProps): ReactElement {
  return (
    <Column gap={space.sm}>
      <RingedIcon {...rings} />
      <Text role="heading" variant={variant} center>
        {title}
      </Text>
      <Text variant={variant === "title" ? "body" : "small"} color="textMuted" center>
        {message}
      </Text>
    </Column>
  );
}
