import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/useStore';
import { selectRetiredIdentities } from '../../store/photos/photoSelectors';
import { CloudQuestionSheet } from './CloudQuestionSheet';

/** Shows the cloud question over any screen, at every launch, until it is answered. */
export function PhotoPrompts(): ReactElement | null {
  const identities = useAppSelector(selectRetiredIdentities);
  return identities.length > 0 ? <CloudQuestionSheet identities={identities} /> : null;
}
