const DAY = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
const TIME = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const NUMBER = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const KIB = 1024;

/** The time for a moment of today, otherwise its day. */
export const formatDate = (moment) => {
  const date = new Date(moment);

  return (date.toDateString() === new Date().toDateString() ? TIME : DAY).format(date);
};

export const formatDateTime = (moment) => `${DAY.format(new Date(moment))}, ${TIME.format(new Date(moment))}`;

export const formatNumber = (number) => NUMBER.format(number);

export const formatBytes = (bytes) => {
  if (bytes < KIB) return `${bytes} B`;

  return bytes < KIB * KIB ? `${NUMBER.format(bytes / KIB)} KB` : `${NUMBER.format(bytes / KIB / KIB)} MB`;
};

/** "1 note", "2,045 notes". */
export const countOf = (count, one, many = `${one}s`) => `${NUMBER.format(count)} ${count === 1 ? one : many}`;
