export interface Listeners<Payloads> {
  /** Returns how to stop listening. */
  on: <Name extends keyof Payloads>(
    name: Name,
    listener: (payload: Payloads[Name]) => unknown,
  ) => () => void;
  tell: <Name extends keyof Payloads>(name: Name, payload: Payloads[Name]) => void;
}

export function createListeners<Payloads>(): Listeners<Payloads> {
  const byName: { [Name in keyof Payloads]?: Set<(payload: Payloads[Name]) => unknown> } = {};
  return {
    on(name, listener) {
      (byName[name] ??= new Set()).add(listener);
      return () => void byName[name]?.delete(listener);
    },
    tell: (name, payload) => byName[name]?.forEach((listener) => listener(payload)),
  };
}
