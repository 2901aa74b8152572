/** Which of day and month this device writes first. */
export function deviceDayOrder(): 'dayFirst' | 'monthFirst' {
  const text = new Intl.DateTimeFormat(undefined, {
    day: 'numeric',
    month: 'numeric',
  }).format(new Date(2000, 10, 22));
  return /11\D+22/.test(text) ? 'monthFirst' : 'dayFirst';
}
