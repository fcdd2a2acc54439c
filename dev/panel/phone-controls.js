import { phoneState, usePhoneState } from '../preview/phone-state';
import { PushList } from '../preview/push-list';

export function PhoneControls() {
  const { isAirplaneMode, appState, notificationPermission, biometrics } = usePhoneState();

  return (
    <section>
      <h2>Phone</h2>
      <Checkbox
        isChecked={isAirplaneMode}
        label="Airplane mode"
        onChange={(isChecked) => phoneState.update({ isAirplaneMode: isChecked })}
      />
      <Checkbox
        isChecked={appState === 'background'}
        label="App in the background"
        onChange={(isChecked) => phoneState.update({ appState: isChecked ? 'background' : 'active' })}
      />
      <Checkbox
        isChecked={notificationPermission === 'denied'}
        label="Deny notifications"
        onChange={(isChecked) => phoneState.update({ notificationPermission: isChecked ? 'denied' : 'granted' })}
      />
      <label className="row">
        Biometrics
        <select value={biometrics} onChange={(event) => phoneState.update({ biometrics: event.target.value })}>
          <option value="accept">Recognized</option>
          <option value="reject">Cancelled</option>
          <option value="none">Not enrolled</option>
        </select>
      </label>
      <PushList />
    </section>
  );
}

function Checkbox({ label, isChecked, onChange }) {
  return (
    <label className="row">
      {label}
      <input checked={isChecked} type="checkbox" onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
