import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { accountTab } from "@/app/account/screens";
import { carrierTab } from "@/app/carrier/screens";
import { messagesTab } from "@/app/chat/screens";
import { homeTab } from "@/app/home/screens";
import type { TabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" getComponent={homeTab} />
      <Tab.Screen name="Carrier" getComponent={carrierTab} />
      <Tab.Screen name="Messages" getComponent={messagesTab} />
      <Tab.Screen name="Account" getComponent={accountTab} />
    </Tab.Navigator>
  );
}
