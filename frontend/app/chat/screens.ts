import type { FlowScreens, TabScreen } from "@/app/navigation/flow-screens";
import type { ChatParams } from "./params";
import { ThreadDetail } from "./thread-detail";
import { ThreadList } from "./thread-list";

export const messagesTab: TabScreen = () => ThreadList;

export const chatScreens: FlowScreens<ChatParams> = {
  Thread: { getComponent: () => ThreadDetail },
};
