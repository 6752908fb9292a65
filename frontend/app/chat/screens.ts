import type { FlowScreens, TabScreen } from "@/app/navigation/flow-screens";
import type { ChatParams } from "./params";

export const messagesTab: TabScreen = () => () => null;

export const chatScreens: FlowScreens<ChatParams> = {};
