import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { controls } from './controls';
import { DevPanel } from './DevPanel';
import { browserPlatform } from './platform';
import { loadRequestedSample } from './sample';

const platform = browserPlatform();

// For the browser's console and for end-to-end tests.
Object.assign(window, { dev: { controls, platform } });

await loadRequestedSample(platform);

const views = {
  app: <App platform={platform} />,
  panel: <DevPanel platform={platform} />,
};
for (const [id, view] of Object.entries(views)) {
  const element = document.getElementById(id);
  if (element) createRoot(element).render(view);
}
