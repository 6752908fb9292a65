import Constants from "expo-constants";
import type { ReactElement } from "react";
import { App } from "@/App";
import { phoneServices } from "@/services/phone/services";
import { createLocalPush } from "./push";

const DEV_SERVER_PORT = 3000;
// The dev server runs on the computer that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);

const services = {
  ...phoneServices(process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`),
  push: createLocalPush(),
};

export function PhoneApp(): ReactElement {
  return <App services={services} />;
}
