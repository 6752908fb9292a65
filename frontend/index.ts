import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/App";
import { phoneServices } from "@/services/phone/services";

registerRootComponent(() => createElement(App, { services: phoneServices }));
