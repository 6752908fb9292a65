import { usePush } from "@/app/account/use-push";
import { useServerConnection } from "@/hooks/connection";
import { useKeepMeFresh } from "@/hooks/me";

/** All that runs behind the screens while someone is signed in. */
export function AccountConnection(): null {
  useServerConnection();
  useKeepMeFresh();
  usePush();
  return null;
}
