import { memo, type ReactElement } from 'react';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { UrgentHelpLink } from '../help/UrgentHelpLink';
import { MedicalDisclaimer } from '../ui/MedicalDisclaimer';
import { GuideLibrary } from './GuideLibrary';
import { SearchResults } from './SearchResults';

/** Memoised so that with a deferred `query` it renders only after the keystroke has painted. */
export const GuidesContent = memo(function GuidesContent({
  query,
}: {
  query: string;
}): ReactElement {
  const index = useGuideIndex();
  return (
    <>
      {query === '' ? (
        <GuideLibrary />
      ) : (
        <>
          <SearchResults index={index} query={query} />
          <UrgentHelpLink />
        </>
      )}
      <MedicalDisclaimer />
    </>
  );
});
