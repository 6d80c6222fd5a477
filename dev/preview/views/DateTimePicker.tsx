import { useState } from 'react';
import type { DateTimePickerProps } from '../../../src/platform/nativeViews';
import { SystemAlert } from './SystemAlert';

function PickerAlert({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <SystemAlert
      title={`Choose a ${mode}`}
      confirmLabel="Confirm"
      onConfirm={() => onConfirm(selectedValue)}
      onCancel={onCancel}
    >
      <input
        required
        type={mode}
        max={mode === 'date' ? '9999-12-31' : undefined}
        aria-label={`System ${mode} picker`}
        value={selectedValue}
        onChange={event => setSelectedValue(event.target.value)}
      />
    </SystemAlert>
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  return props.isVisible ? <PickerAlert {...props} /> : null;
}
