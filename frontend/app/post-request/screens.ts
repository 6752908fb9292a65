import type { FlowScreens } from "@/app/navigation/flow-screens";
import { EditRequest } from "./edit-request";
import type { PostRequestParams } from "./params";
import { PostRequest } from "./post-request";

export const postRequestScreens: FlowScreens<PostRequestParams> = {
  PostRequest: { getComponent: () => PostRequest },
  EditRequest: { getComponent: () => EditRequest },
};
