import './preview/preview.css';
import { createRoot } from 'react-dom/client';

import { App } from '@/app';

import { DesktopLayout } from './panel/desktop-layout';
import { Panel } from './panel/panel';
import { Phone } from './preview/phone';
import { phoneState } from './preview/phone-state';
import { createPreviewServices } from './preview/preview-services';
import { applyQuickSignIn } from './preview/quick-sign-in';

const DESKTOP_LAYOUT_MIN_WIDTH = 820;

async function createPhone() {
  const services = createPreviewServices();
  await applyQuickSignIn(services);
  // End-to-end tests control and inspect the phone through these globals.
  Object.assign(window, { phoneState, services });
  return (
    <Phone hasSystemBars={new URLSearchParams(location.search).has('systemBars')}>
      <App services={services} />
    </Phone>
  );
}

function createPage() {
  if (location.pathname === '/panel') {
    return <Panel />;
  }
  return innerWidth >= DESKTOP_LAYOUT_MIN_WIDTH ? <DesktopLayout /> : createPhone();
}

createRoot(document.getElementById('root')).render(await createPage());
