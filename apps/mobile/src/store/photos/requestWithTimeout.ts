import { REQUEST_TIMEOUT_MS } from '../../services/photoStore';

/**
 * Aborts `request` after the timeout or when `cancelSignal` aborts. It then rejects without waiting
 * for `request`, because an interrupted native download may never settle. `request` calls
 * `restartTimeout` on progress if only a stall should abort it.
 */
export async function requestWithTimeout<Result>(
  request: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  if (cancelSignal?.aborted) {
    throw new Error('cancelSignal aborted before the request started.');
  }
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const abortion = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new Error(`The request was cancelled or exceeded ${REQUEST_TIMEOUT_MS} ms.`)),
    );
  });
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  const restartTimeout = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  };
  cancelSignal?.addEventListener('abort', abortRequest);
  try {
    return await Promise.race([request(controller.signal, restartTimeout), abortion]);
  } finally {
    clearTimeout(timer);
    cancelSignal?.removeEventListener('abort', abortRequest);
  }
}
