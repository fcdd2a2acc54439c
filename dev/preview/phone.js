import moment from 'moment';
import { useEffect, useState } from 'react';

import { Glyph } from './glyph';
import { keepHiddenScreensInert } from './inert-screens';
import { phoneState, usePhoneState } from './phone-state';
import { PushList } from './push-list';

const CLOCK_INTERVAL_MS = 10_000;

/** The simulated operating system around the app: its bars, and its home screen while the app is in the background. */
export function Phone({ hasSystemBars, children }) {
  const { appState } = usePhoneState();

  return (
    <>
      <main ref={keepHiddenScreensInert} className="app" inert={appState === 'background'}>
        {children}
      </main>
      {appState === 'background' && <HomeScreen />}
      {hasSystemBars ? <SystemBars /> : null}
    </>
  );
}

function HomeScreen() {
  return (
    <section aria-label="Home screen" className="home-screen">
      <PushList />
      <button className="open-app" type="button" onClick={() => phoneState.update({ appState: 'active' })}>
        Open Midweek
      </button>
    </section>
  );
}

function SystemBars() {
  const { isAirplaneMode } = usePhoneState();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const glyphNames = isAirplaneMode ? ['airplane', 'battery'] : ['signal', 'wifi', 'battery'];
  return (
    <div aria-hidden className="system-bars">
      <time>{moment(now).format('h:mm')}</time>
      {glyphNames.map((name) => (
        <Glyph key={name} name={name} size={16} />
      ))}
    </div>
  );
}
