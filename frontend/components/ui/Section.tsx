import type { ReactElement, ReactNode } from "react";
import { Button } from "./Button";
import { Column } from "./Column";
import { Row } from "./Row";
import { Text } from "./Text";
import type { Action } from "./types";

interface SectionProps {
  title: string;
  hint?: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row>
        <Column grow gap={2}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          {hint ? <Text variant="small">{hint}</Text> : null}
        </Column>
        {action && <Button {...action} variant="ghost" compact />}
      </Row>
      {children}
    </Column>
  );
}
