import { LIMITS } from '@liftkin/domain';
import type { Mailer } from '../../server/src/mail/mailer';
import type { KeptMail } from '../mail';

const CODE = new RegExp(`(?<!\\S)\\d{${LIMITS.signInCode.digits}}\\b`);

export interface Mailbox extends Mailer {
  /** Latest first. */
  mails: KeptMail[];
}

/** Keeps mail in memory in place of sending it. */
export function createMailbox(onMail?: (mail: KeptMail) => void): Mailbox {
  const mails: KeptMail[] = [];

  return {
    mails,

    async send({ to, subject, text, html }) {
      const mail = { id: mails.length + 1, to, subject, text, html, code: CODE.exec(text)?.[0] };

      mails.unshift(mail);
      onMail?.(mail);
    },
  };
}
