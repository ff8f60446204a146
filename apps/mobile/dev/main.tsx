import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { DesktopFrame } from './DesktopFrame';
import { isScenarioName, loadScenario } from './scenarios/loadScenario';
import { createBrowserServices } from './standIns/createBrowserServices';

const MAX_PHONE_WIDTH = 600;

async function startPreview(container: HTMLElement): Promise<void> {
  const root = createRoot(container);
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    root.render(<DesktopFrame />);
    return;
  }

  const services = createBrowserServices();
  const scenarioName = new URLSearchParams(location.search).get('scenario');
  if (isScenarioName(scenarioName)) {
    await loadScenario(scenarioName, services);
  }
  // A phone always launches at its first screen, and a reload must not load the scenario again.
  history.replaceState(null, '', '/');
  await Promise.all([...document.fonts].map((font) => font.load()));
  root.render(<App services={services} />);
}

await startPreview(document.getElementById('root') as HTMLElement);
