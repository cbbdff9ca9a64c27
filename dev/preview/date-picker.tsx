import { clamp } from 'date-fns/clamp';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type FormEvent, type ReactElement } from 'react';
import { Modal } from 'react-native';

import type { DatePickerProps } from '@/services/services';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function DatePicker(props: DatePickerProps): ReactElement {
  const { type, pattern } = INPUT_FORMATS[props.mode];
  const [text, setText] = useState(format(props.value, pattern));

  function confirmDate(event: FormEvent): void {
    event.preventDefault();
    const date = parse(text, pattern, props.value);
    // The native picker keeps the time of day in date mode, and snaps to its bounds.
    if (props.mode === 'date') date.setHours(props.value.getHours(), props.value.getMinutes());
    props.onConfirm(clamp(date, { start: 0, end: props.maximumDate ?? date }));
  }

  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <div className="date-picker" lang={props.language} style={{ colorScheme: props.colorScheme }}>
        <form onSubmit={confirmDate}>
          <label>
            {props.title}
            <input
              required
              data-testid="date-picker"
              type={type}
              value={text}
              onChange={(event) => setText(event.target.value)}
            />
          </label>
          <button type="button" onClick={props.onCancel}>
            {props.cancelLabel}
          </button>
          <button type="submit">{props.confirmLabel}</button>
        </form>
      </div>
    </Modal>
  );
}
