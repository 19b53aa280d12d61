/**
 * Returns a `now` for a phone that creates a challenge on the real server, which refuses past
 * dates. Starting at noon keeps the phone's date the same for the whole test.
 */
export function getServerDateAtNoon(): string {
  return `${new Date().toISOString().slice(0, 10)}T12:00`;
}
