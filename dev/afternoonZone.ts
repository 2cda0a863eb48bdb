/** A time zone in which it is now 15:00 to 15:59, so that today has a past morning and no midnight is near. */
export function getAfternoonZone(): string {
  const offsetHours = ((15 - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc/GMT name is the opposite of the UTC offset's.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
