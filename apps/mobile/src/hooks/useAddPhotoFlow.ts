import { useRef, useState } from 'react';

import { MAX_PHOTO_BYTES } from '../domain/photo';
import type { PhotoSource, PickedPhoto, PickError } from '../services/photoServices';
import { useServices } from './useServices';

export type PickProblem = PickError | 'tooLarge';

export interface AddPhotoFlow {
  isChoosingSource: boolean;
  /** The photo that awaits its caption. A failed attempt to change it keeps it. */
  draft: { photo: PickedPhoto; source: PhotoSource } | null;
  problem: PickProblem | null;
  chooseSource(): void;
  pickPhoto(source: PhotoSource): Promise<void>;
  close(): void;
}

/** The steps from the "Add" button to the new-photo form. */
export function useAddPhotoFlow(): AddPhotoFlow {
  const { photoPicker } = useServices();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [draft, setDraft] = useState<AddPhotoFlow['draft']>(null);
  const [problem, setProblem] = useState<PickProblem | null>(null);
  // The native picker keeps one promise, so a second call would strand the first.
  const isPicking = useRef(false);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    if (isPicking.current) {
      return;
    }
    isPicking.current = true;
    setIsChoosingSource(false);
    setProblem(null);
    const result = await photoPicker.pick(source);
    isPicking.current = false;
    if (result.status === 'failed') {
      setProblem(result.error);
    } else if (result.status === 'picked' && result.photo.sizeBytes > MAX_PHOTO_BYTES) {
      setProblem('tooLarge');
    } else if (result.status === 'picked') {
      setDraft({ photo: result.photo, source });
    }
  }

  function close(): void {
    setIsChoosingSource(false);
    setDraft(null);
    setProblem(null);
    // Files that remain after a failure are removed when the flow next closes.
    photoPicker.removeTemporaryFiles().catch(() => undefined);
  }

  const chooseSource = (): void => setIsChoosingSource(true);
  return { isChoosingSource, draft, problem, chooseSource, pickPhoto, close };
}
