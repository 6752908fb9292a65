import type { Cargo } from "@incotro/domain/cargo";
import type { ReactElement } from "react";
import { Column } from "@/components/ui/Column";
import { Fact } from "@/components/ui/Fact";
import { space } from "@/constants/theme";
import { useCargoWords } from "@/hooks/use-cargo-words";

interface CargoFactsProps {
  cargo: Cargo;
}

export function CargoFacts({ cargo }: CargoFactsProps): ReactElement {
  const { facts } = useCargoWords(cargo);
  return (
    <Column gap={space.lg}>
      {facts.map(({ label, value }) =>
        value ? <Fact key={label} label={label} value={value} /> : null,
      )}
    </Column>
  );
}
