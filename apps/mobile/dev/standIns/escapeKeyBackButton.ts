import type { BackButton } from '../../src/services/device';

export function createEscapeKeyBackButton(): BackButton {
  let listeners: (() => void)[] = [];
  document.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape') {
        listeners.at(-1)?.();
      }
    },
    { capture: true },
  );
  return {
    subscribe(listener) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
  };
}
