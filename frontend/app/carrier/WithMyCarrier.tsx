import type { CarrierProfile } from "@incotro/domain/carriers";
import type { ReactElement } from "react";
import { useMyCarrier } from "@/hooks/carriers";
import { CarrierIntro } from "./CarrierIntro";
import { WaitingPage } from "./WaitingPage";

interface WithMyCarrierProps {
  /** The page's title until the profile is there. */
  title: string;
  children: (carrier: CarrierProfile) => ReactElement;
}

export function WithMyCarrier({ title, children }: WithMyCarrierProps): ReactElement {
  const carrier = useMyCarrier();
  if (carrier.data === null) return <CarrierIntro />;
  return carrier.data ? children(carrier.data) : <WaitingPage title={title} query={carrier} />;
}
