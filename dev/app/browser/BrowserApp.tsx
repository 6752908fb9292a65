import { useEffect, useState, type ReactElement } from "react";
import { App } from "@/App";
import { dropLinkOnceRead, signInFromAddress, tokenInAddress } from "./address-bar";
import "./phone-frame.css";
import { browserServices } from "./services";

// Going to an address that differs only after the # loads nothing by itself.
addEventListener("hashchange", () => tokenInAddress() && location.reload());

export function BrowserApp(): ReactElement | null {
  const [signingIn, setSigningIn] = useState(() => tokenInAddress() !== null);

  useEffect(() => {
    signInFromAddress(browserServices)
      .catch((error: unknown) => console.warn("The token in the address was not accepted", error))
      .finally(() => setSigningIn(false));
    return dropLinkOnceRead();
  }, []);

  return signingIn ? null : <App services={browserServices} />;
}
