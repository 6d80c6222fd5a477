import { settingsSchema, type PreviewSettings } from '../settings';

const CALL_LABELS = { normal: 'Normal', slow: 'Slow', stalled: 'Never finish', failing: 'Fail' };

const SELECTS = {
  textScale: {
    label: 'Text size',
    options: [
      [1, '100%'],
      [1.3, '130%'],
      [2, '200%'],
    ],
  },
  freeMegabytes: {
    label: 'Free storage',
    options: [
      [16_000, '16 GB'],
      [25, '25 MB'],
      [1, '1 MB'],
      [0, 'None'],
    ],
  },
  notifications: {
    label: 'Notifications',
    options: Object.entries({ undetermined: 'Not asked', granted: 'Allowed', denied: 'Denied' }),
  },
  camera: { label: 'Camera', options: Object.entries({ granted: 'Allowed', denied: 'Denied' }) },
  store: {
    label: 'Next answer',
    options: Object.entries({
      normal: 'Normal',
      owned: 'Owned',
      notOwned: 'Not owned',
      cancelled: 'Cancelled',
      failed: 'Failed',
      pending: 'Pending',
      unavailable: 'Unavailable',
      stalled: 'No answer',
    }),
  },
  database: {
    label: 'Opening',
    options: Object.entries({
      normal: 'Normal',
      stalled: 'Never finishes',
      failing: 'Fails',
      newer: 'Newer version',
    }),
  },
  queries: { label: 'Reads', options: Object.entries(CALL_LABELS) },
  commits: { label: 'Writes', options: Object.entries(CALL_LABELS) },
};

interface SettingSelectProps {
  name: keyof typeof SELECTS;
  settings: PreviewSettings;
  onChange(changes: Partial<PreviewSettings>): void;
}

export function SettingSelect({ name, settings, onChange }: SettingSelectProps) {
  const { label, options } = SELECTS[name];

  return (
    <label>
      {label}
      <select
        value={settings[name]}
        onChange={({ target }) =>
          onChange({ [name]: settingsSchema.shape[name].parse(target.value) })
        }
      >
        {options.map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
