import type { components } from '@tenmoons/contracts';

import { PhotoStoreError, type PhotoStoreErrorReason } from '../services/photoStore';

type ErrorResponse = components['schemas']['ErrorResponse'];

const REASONS_BY_CODE: Partial<Record<ErrorResponse['code'], PhotoStoreErrorReason>> = {
  install_deleted: 'installDeleted',
  photo_deleted: 'photoDeleted',
  quota_exceeded: 'quotaExceeded',
};

const REASONS_BY_STATUS: Partial<Record<number, PhotoStoreErrorReason>> = {
  401: 'unauthorized',
  413: 'tooLarge',
  415: 'invalidImage',
};

export function toPhotoStoreError(status: number, body: string): PhotoStoreError {
  const isClientError = status >= 400 && status < 500;
  return new PhotoStoreError(
    isClientError
      ? (findReasonInBody(body) ?? REASONS_BY_STATUS[status] ?? 'refused')
      : 'unavailable',
  );
}

function findReasonInBody(body: string): PhotoStoreErrorReason | undefined {
  try {
    return REASONS_BY_CODE[(JSON.parse(body) as ErrorResponse).code];
  } catch {
    // A proxy answers in HTML or plain text.
    return undefined;
  }
}
