import type { PreviewControls } from '../controls';
import type { PreviewParameters, PreviewSettings } from '../settings';
import { SettingSelect } from './SettingSelect';

interface PanelProps {
  settings: PreviewSettings;
  /** Undefined while the app is launching. */
  controls: PreviewControls | undefined;
  onChange(changes: Partial<PreviewSettings>): void;
  onRelaunch(parameters: PreviewParameters): void;
}

function NotificationList({ controls }: Pick<PanelProps, 'controls'>) {
  const notifications = controls?.listNotifications() ?? [];

  return (
    <div className="notifications">
      {notifications.length === 0 && <small>None scheduled</small>}
      {notifications.map(({ id, title, body, fireAt, data }) => (
        <button key={`${id} ${fireAt}`} onClick={() => controls?.pressNotification(data)}>
          {title}
          <small>
            {body} ·{' '}
            {new Date(fireAt).toLocaleString([], { dateStyle: 'medium', timeStyle: 'short' })}
          </small>
        </button>
      ))}
    </div>
  );
}

export function Panel({ settings, controls, onChange, onRelaunch }: PanelProps) {
  const liveProps = { settings, onChange };

  return (
    <aside className="panel">
      <h1>Nameplate preview</h1>
      <section>
        <h2>Replace the data</h2>
        <div className="button-row">
          <button onClick={() => onRelaunch({ dataset: 'empty' })}>Empty</button>
          <button onClick={() => onRelaunch({ dataset: 'sample' })}>Sample</button>
          <button onClick={() => onRelaunch({ dataset: 'large' })}>Large</button>
          <button onClick={() => onRelaunch({ dataset: 'longest' })}>Longest</button>
        </div>
      </section>
      <section>
        <h2>Phone</h2>
        <label>
          Today
          <input
            type="date"
            max="9999-12-31"
            defaultValue={settings.today}
            onChange={({ target }) =>
              onChange({ today: target.value >= '1970' ? target.value : undefined })
            }
          />
        </label>
        <SettingSelect name="textScale" settings={settings} onChange={onRelaunch} />
        <SettingSelect name="notifications" {...liveProps} />
        <SettingSelect name="camera" {...liveProps} />
        <SettingSelect name="freeMegabytes" {...liveProps} />
      </section>
      <section>
        <h2>Store</h2>
        <SettingSelect name="store" {...liveProps} />
        <div className="button-row">
          <button onClick={() => controls?.emitStoreStatus('owned')}>Grant unlock</button>
          <button onClick={() => controls?.emitStoreStatus('revoked')}>Revoke unlock</button>
        </div>
      </section>
      <section>
        <h2>Database</h2>
        <SettingSelect name="database" {...liveProps} />
        <SettingSelect name="queries" {...liveProps} />
        <SettingSelect name="commits" {...liveProps} />
        <button onClick={() => onRelaunch({})}>Relaunch the app</button>
      </section>
      <section>
        <h2>Notifications (click to tap one)</h2>
        <NotificationList controls={controls} />
      </section>
    </aside>
  );
}
