import type { FlowScreens } from "@/app/navigation/flow-screens";
import type { PostRequestParams } from "./params";

export const postRequestScreens: FlowScreens<PostRequestParams> = {};
