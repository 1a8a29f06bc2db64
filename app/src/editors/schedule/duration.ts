/** The minutes in `HH:mm`, where either part may be empty, or `NaN`. */
export function parseDuration(text: string): number {
  const [, hours, minutes] = /^(\d*):(\d*)$/.exec(text) ?? [];
  return Number(hours) * 60 + Number(minutes);
}
