import { memo, type ReactElement } from 'react';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { UrgentHelpLink } from '../help/UrgentHelpLink';
import { MedicalDisclaimer } from '../ui/MedicalDisclaimer';
import { GuideLibrary } from './GuideLibrary';
import { MatchingWarningSigns } from './MatchingWarningSigns';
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
          {/* The advice to call comes first, because the keyboard covers the end of the results. */}
          <MatchingWarningSigns query={query} />
          <UrgentHelpLink />
          <SearchResults index={index} query={query} />
        </>
      )}
      <MedicalDisclaimer />
    </>
  );
});
