import type { FlowScreens, TabScreen } from "@/app/navigation/flow-screens";
import type { AccountParams } from "./params";

export const accountTab: TabScreen = () => () => null;

export const accountScreens: FlowScreens<AccountParams> = {};
