const calendarDate = (date, daysOn) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate() + daysOn))
    .toISOString()
    .slice(0, 10);

export const dayAt = (time, daysOn = 0) => calendarDate(new Date(time), daysOn);

/** A game's day runs until 6 am. */
export const nightAt = (time) => dayAt(time, new Date(time).getHours() < 6 ? -1 : 0);

export const NO_SUCH_DAY = '2027-02-29';

/** No typed day is in the future, but one that a wrong clock left there may stay. */
export const mayBeTyped = (day, time, had) =>
  day === had || (day !== NO_SUCH_DAY && day <= dayAt(time));
