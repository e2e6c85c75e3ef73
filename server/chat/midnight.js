const MINUTE_MS = 60_000;
const LONGEST_DAY_MINUTES = 27 * 60;

/**
 * The local `date` at `now` in an IANA time zone, and the instant at which it `endsAt`. That is searched for and not
 * worked out from an offset, because clocks change, and some zones skip midnight itself.
 */
export const dayIn = (timeZone, now) => {
  const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short' });
  const date = format.format(now);
  let today = Math.floor(now / MINUTE_MS);
  let tomorrow = today + LONGEST_DAY_MINUTES;
  while (tomorrow - today > 1) {
    const middle = Math.floor((today + tomorrow) / 2);
    if (format.format(middle * MINUTE_MS) > date) tomorrow = middle;
    else today = middle;
  }
  return { date, endsAt: tomorrow * MINUTE_MS };
};
