export const SESSION_KEY = 'startworthy:session';

/** With an empty `name`, returns the prefix of all keys of the account. */
export function getAccountKey(accountId: string, name = ''): string {
  return `startworthy:account:${accountId}:${name}`;
}
