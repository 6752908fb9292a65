import { useSession } from "@/store/session";
import type { RootParams, RouteName } from "./routes";

/** Opens a screen now, or as soon as the user has signed in and finished setting up. */
export function openWhenSignedIn<Name extends RouteName>(
  name: Name,
  params: RootParams[Name],
): void {
  useSession.setState({ destination: { name, params } });
}
