/** Lets an address that is longer than its line break before the @, and not inside a word. */
export function wrappableEmail(email: string): string {
  return email.replace("@", "\u200B@");
}
