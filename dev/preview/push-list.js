import { Glyph } from './glyph';
import { phoneState, usePhoneState } from './phone-state';

export function PushList() {
  const { deliveredPushes } = usePhoneState();

  function openPush(push) {
    const remainingPushes = deliveredPushes.filter((deliveredPush) => deliveredPush !== push);
    phoneState.update({ appState: 'active', openedPush: push, deliveredPushes: remainingPushes });
  }

  return deliveredPushes.map((push, index) => (
    <button key={index} className="push" type="button" onClick={() => openPush(push)}>
      <Glyph name="bell" />
      <span>
        <strong>Midweek</strong> {push.title}
      </span>
    </button>
  ));
}
