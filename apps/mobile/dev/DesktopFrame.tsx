import type { ReactElement } from 'react';

import { SCENARIOS } from './scenarios/loadScenario';

/** Shows the preview at phone size, beside links that load a demo scenario into it. */
export function DesktopFrame(): ReactElement {
  return (
    <main className="desktop">
      <iframe name="phone" title="Tenmoons" src={`/${location.search}`} />
      <nav aria-label="Demo scenarios">
        <p>Each demo replaces the data in this browser. Escape is Android’s back button.</p>
        {Object.entries(SCENARIOS).map(([name, { title }]) => (
          <a key={name} target="phone" href={`/?scenario=${name}`}>
            {title}
          </a>
        ))}
      </nav>
    </main>
  );
}
