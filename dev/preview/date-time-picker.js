import moment from 'moment';
import { useState } from 'react';

import { Calendar } from './calendar';
import { SystemSheet } from './system-sheet';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** @param {import('@/services/interfaces').DateTimePickerProps} props */
export function DateTimePicker({ mode, title, value, minimumDate, onConfirm, onCancel }) {
  const formatPart = (part, date = value) => moment(date).format(INPUT_FORMATS[part]);
  const [text, setText] = useState(formatPart(mode));
  const minimumText = mode === 'date' && minimumDate ? formatPart('date', minimumDate) : undefined;

  function confirmValue() {
    const parts = { date: formatPart('date'), time: formatPart('time'), [mode]: text };
    onConfirm(moment(`${parts.date}T${parts.time}`).toDate());
  }

  return (
    <SystemSheet confirmLabel="OK" title={title} onCancel={onCancel} onConfirm={confirmValue}>
      <input
        required
        aria-label={mode === 'date' ? 'Date' : 'Time'}
        className="picker-input"
        min={minimumText}
        type={mode}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      {mode === 'date' && <Calendar minimumDate={minimumText} value={text || formatPart('date')} onChange={setText} />}
    </SystemSheet>
  );
}
