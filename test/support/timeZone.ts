declare const setProcessTimeZone: (timeZone: string) => void;

/** Changes the time zone until the end of the current test. Available in the `node` project only. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}
