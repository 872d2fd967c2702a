/**
 * Notes a caught error in development builds. Pass only errors of the database or the device:
 * their messages never hold the diarist's words, as those travel as bound parameters. A parser's can.
 */
export function logFailure(action: string, cause: unknown): void {
  if (__DEV__) console.debug(`${action} failed`, cause);
}
