import type { TabScreen } from "@/app/navigation/flow-screens";

export const homeTab: TabScreen = () => () => null;
