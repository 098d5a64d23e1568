import { observer } from 'mobx-react-lite';
import { controls, STORE_ANSWERS } from './controls';
import type { BrowserPlatform } from './platform';
import { requestSample } from './sample';

type Flag =
  'allowsNotifications' | 'allowsCamera' | 'allowsGallery' | 'adFails' | 'pausesUnusedApps';

const Toggle = observer(({ flag, label }: { flag: Flag; label: string }) => (
  <label>
    <input
      type="checkbox"
      checked={controls[flag]}
      onChange={event => (controls[flag] = event.target.checked)}
    />
    {label}
  </label>
));

const PendingAlerts = observer(({ platform }: { platform: BrowserPlatform }) => {
  const now = platform.device.now();
  const alerts = controls.pendingAlerts.filter(alert => alert.at > now);
  const when = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });
  return (
    <fieldset>
      <legend>Pending alerts ({alerts.length})</legend>
      {alerts.map(({ id, at, title, body, recordId }) => (
        <button key={id} className="alert" onClick={() => platform.notifications.tap(recordId)}>
          <b>{title}</b>
          <br />
          {body}
          <br />
          {when.format(at)}
        </button>
      ))}
    </fieldset>
  );
});

/** Plays the phone's part: its date, its permissions, its store and its alerts. */
export const DevPanel = observer(({ platform }: { platform: BrowserPlatform }) => (
  <>
    <fieldset>
      <legend>Sample data</legend>
      <button onClick={() => requestSample('story')}>Load sample data</button>
      <button onClick={() => requestSample(50_000)}>Load 50,000 records</button>
    </fieldset>
    <fieldset>
      <legend>Clock</legend>
      <label>
        Today is{' '}
        <input
          type="date"
          defaultValue={controls.today}
          min="2000-01-01"
          max="2099-12-31"
          onChange={({ target }) => target.validity.valid && (controls.today = target.value)}
        />
      </label>
    </fieldset>
    <fieldset>
      <legend>Permissions</legend>
      <Toggle flag="allowsNotifications" label="Allow notifications" />
      <Toggle flag="allowsCamera" label="Allow camera" />
      <Toggle flag="allowsGallery" label="Allow gallery" />
      <Toggle flag="pausesUnusedApps" label="Pause unused apps, as Android does" />
    </fieldset>
    <fieldset>
      <legend>The store</legend>
      {STORE_ANSWERS.map(answer => (
        <label key={answer}>
          <input
            type="radio"
            name="store"
            checked={controls.store === answer}
            onChange={() => (controls.store = answer)}
          />
          {answer}
        </label>
      ))}
      <Toggle flag="adFails" label="The ad fails" />
    </fieldset>
    <PendingAlerts platform={platform} />
  </>
));
