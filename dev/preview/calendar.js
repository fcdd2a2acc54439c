import moment from 'moment';

import { Glyph } from './glyph';

const DATE_FORMAT = 'YYYY-MM-DD';

/** `value` and `minimumDate` are `YYYY-MM-DD` strings. */
export function Calendar({ value, minimumDate = '', onChange }) {
  const selectedDay = moment(value);
  const days = Array.from({ length: selectedDay.daysInMonth() }, (_, index) => moment(value).date(index + 1));
  const addMonths = (monthCount) => onChange(moment(value).add(monthCount, 'months').format(DATE_FORMAT));

  return (
    <div className="calendar">
      <div className="calendar-month">
        <strong>{selectedDay.format('MMMM YYYY')}</strong>
        <button aria-label="Previous month" type="button" onClick={() => addMonths(-1)}>
          <Glyph name="chevron-left" />
        </button>
        <button aria-label="Next month" type="button" onClick={() => addMonths(1)}>
          <Glyph name="chevron-right" />
        </button>
      </div>
      <div className="calendar-days">
        {moment.weekdaysShort().map((weekday) => (
          <span key={weekday}>{weekday}</span>
        ))}
        {days.map((day) => (
          <button
            key={day.date()}
            aria-label={day.format('MMMM D, YYYY')}
            aria-pressed={day.isSame(selectedDay, 'day')}
            disabled={day.format(DATE_FORMAT) < minimumDate}
            style={{ gridColumn: day.day() + 1 }}
            type="button"
            onClick={() => onChange(day.format(DATE_FORMAT))}
          >
            {day.date()}
          </button>
        ))}
      </div>
    </div>
  );
}
