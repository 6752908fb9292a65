import type { FlowScreens } from "@/app/navigation/flow-screens";
import type { RequestParams } from "./params";
import { RequestDetail } from "./request-detail";
import { RequestLink } from "./request-link";

export const requestScreens: FlowScreens<RequestParams> = {
  RequestDetail: { getComponent: () => RequestDetail },
  RequestLink: { getComponent: () => RequestLink, options: { animation: "none" } },
};
