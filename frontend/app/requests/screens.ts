import type { FlowScreens } from "@/app/navigation/flow-screens";
import type { RequestParams } from "./params";
import { RequestDetail } from "./request-detail";

export const requestScreens: FlowScreens<RequestParams> = {
  RequestDetail: { getComponent: () => RequestDetail },
};
