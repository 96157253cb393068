import { Router } from 'express';
import type { Context } from '../context';
import { renderPage } from '../http/page';
import { saveSettings } from '../members/lifecycle';
import { unsubscribeKey } from '../notifications/catchUpMail';

const notice = (title: string, text: string, button?: string) =>
  renderPage({ title, sections: [{ paragraphs: [text] }], button });

/** Opening the link only asks, because mail scanners open links too. */
export function unsubscribePages(context: () => Context) {
  const pages = Router();

  pages
    .route('/unsubscribe/:memberId/:key')
    .all(({ params }, response, next) => {
      if (params.key === unsubscribeKey(context(), params.memberId)) return next();

      response
        .status(404)
        .send(
          notice(
            'This link isn’t complete',
            'You can also switch e-mails off in the app, under My Profile.',
          ),
        );
    })
    .get((_request, response) => {
      response.send(
        notice(
          'Stop catch-up e-mails?',
          'You’ll still get sign-in codes when you ask for them.',
          'Stop these e-mails',
        ),
      );
    })
    .post(async ({ params }, response) => {
      await saveSettings(context(), params.memberId, { mailNotifications: false });
      response.send(
        notice('E-mails stopped', 'You can switch them back on in the app, under My Profile.'),
      );
    });

  return pages;
}
