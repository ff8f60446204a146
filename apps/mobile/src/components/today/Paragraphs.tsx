import type { ReactElement } from 'react';

import { AppText } from '../ui/AppText';

export function Paragraphs({ text }: { text: string }): ReactElement[] {
  return text.split('\n\n').map((paragraph, index) => (
    <AppText key={index} variant="bodyLarge">
      {paragraph}
    </AppText>
  ));
}
