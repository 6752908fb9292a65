import ipaddr from "ipaddr.js";

/** What a signed-out caller is counted under. One IPv6 line holds a whole /64, and can use any address in it. */
export function networkOf(address: string): string {
  // A trusted proxy's header is passed on as it came.
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? `${parsed.parts.slice(0, 4).join(":")}/64`
    : parsed.toString();
}
