/** A subscription list for fakes whose events a test triggers. */
export function createEmitter<Value = void>() {
  let listeners: ((value: Value) => void)[] = [];
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    emitToLatest: (value: Value) => listeners.at(-1)?.(value),
  };
}
