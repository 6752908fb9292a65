import { isLiveOffer } from "@incotro/domain/negotiation";
import type { TransportRequest } from "@incotro/domain/requests";
import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { RequestRow } from "@/components/RequestRow";
import { Pill } from "@/components/ui/Pill";
import { useMyOfferLabel } from "./use-my-offer-label";

interface LoadRowProps {
  load: TransportRequest;
  truckDay?: string;
  /** A pill that says why the load is listed. */
  children?: ReactNode;
}

export function LoadRow({ load, truckDay, children }: LoadRowProps): ReactElement {
  const labelOf = useMyOfferLabel();
  const navigation = useNavigation();
  const { myOffer } = load;
  return (
    <RequestRow
      request={load}
      onPress={() => navigation.navigate("LoadDetail", { requestId: load.id, truckDay })}
    >
      {children}
      {myOffer && isLiveOffer(myOffer.status) && (
        <Pill tone="success" icon={Check} label={labelOf(myOffer)} />
      )}
    </RequestRow>
  );
}
