/** A message as the local mailbox keeps it. */
export interface KeptMail {
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The sign-in code in it, if there is one. */
  code?: string;
}
