import type { ReactElement } from "react";
import { App } from "@/App";
import { phoneServices } from "@/services/phone/services";
import { createLocalPush } from "./push";

const services = { ...phoneServices, push: createLocalPush() };

export function PhoneApp(): ReactElement {
  return <App services={services} />;
}
