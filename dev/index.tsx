/** The preview's entry point: renders the same `App` as the phone, with stand-in services. */
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { matchPhoneAccessibility } from './matchPhoneAccessibility';
import { PhoneFrame } from './PhoneFrame';
import { parseScenario } from './scenario';
import { createPreviewServices } from './services/createPreviewServices';

const MIN_FRAMED_WINDOW_WIDTH = 760;

/** `data` replaces the database, so it is removed from the URL to let a reload keep the entries. */
function removeDataParameter(): void {
  const url = new URL(location.href);
  url.searchParams.delete('data');
  history.replaceState(null, '', url);
}

function createPage(search: string): ReactElement {
  if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
    return <PhoneFrame initialSearch={search} />;
  }
  try {
    const scenario = parseScenario(new URLSearchParams(search));
    return <App services={createPreviewServices(scenario)} />;
  } catch (error) {
    return <pre className="loading">{String(error)}</pre>;
  }
}

const initialSearch = location.search;
removeDataParameter();
matchPhoneAccessibility();
createRoot(document.getElementById('root') as HTMLElement).render(createPage(initialSearch));
