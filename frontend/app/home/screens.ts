import type { TabScreen } from "@/app/navigation/flow-screens";
import { Home } from "./home";

export const homeTab: TabScreen = () => Home;
