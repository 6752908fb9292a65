import type { FlowScreens } from "@/app/navigation/flow-screens";
import type { RequestParams } from "./params";

export const requestScreens: FlowScreens<RequestParams> = {};
