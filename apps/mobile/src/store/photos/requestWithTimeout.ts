export const REQUEST_TIMEOUT_MS = 30_000;

/**
 * Aborts `request` after the timeout or when `cancelSignal` aborts. It then rejects without waiting
 * for `request`, because an interrupted native download may never settle.
 */
export async function requestWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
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
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  cancelSignal?.addEventListener('abort', abortRequest);
  try {
    return await Promise.race([request(controller.signal), abortion]);
  } finally {
    clearTimeout(timer);
    cancelSignal?.removeEventListener('abort', abortRequest);
  }
}
