import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { App } from "@/App";
import { phoneServices } from "@/services/phone/services";

const services = phoneServices(Constants.expoConfig?.extra?.serverUrl as string);

registerRootComponent(() => createElement(App, { services }));
