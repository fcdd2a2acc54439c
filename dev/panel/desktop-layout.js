import { Panel } from './panel';

/** The app runs in a frame so that it measures a phone-sized window. */
export function DesktopLayout() {
  return (
    <div className="desktop-layout">
      <iframe className="phone-frame" name="phone" src="/?systemBars" title="Midweek" />
      <Panel />
    </div>
  );
}
