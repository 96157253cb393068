import Mustache from 'mustache';
import type { Mail } from './mailer';

interface Letter {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  footnote: string;
  unsubscribeUrl?: string;
}

const TEMPLATE = `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>{{subject}}</title></head>
<body style="margin:0;padding:32px 16px;background:#151718;font-family:-apple-system,'Segoe UI',Roboto,sans-serif">
  <div style="max-width:440px;margin:0 auto;padding:32px;border-radius:18px;background:#1E2024">
    <p style="margin:0;color:#8DC28A;font-size:12px;font-weight:700;letter-spacing:1.6px">LIFTKIN</p>
    <h1 style="margin:8px 0 16px;color:#FFFFFF;font-size:26px">{{heading}}</h1>
    {{#paragraphs}}
    <p style="margin:0 0 12px;color:#BDC3CB;font-size:16px;line-height:24px">{{.}}</p>
    {{/paragraphs}}
    {{#code}}
    <p style="margin:20px 0;padding:18px;border-radius:14px;background:#1A3326;color:#FFFFFF;font-size:34px;font-weight:800;letter-spacing:8px;text-align:center">{{.}}</p>
    {{/code}}
    <p style="margin:24px 0 0;color:#9CA1A8;font-size:13px;line-height:20px">{{footnote}}
      {{#unsubscribeUrl}}<a href="{{.}}" style="color:#8DC28A">Stop these e-mails</a>{{/unsubscribeUrl}}
    </p>
  </div>
</body>
</html>`;

/** Sets a letter in Liftkin's template, as HTML and as plain text. */
export function composeMail(letter: Letter): Mail {
  const { to, subject, heading, paragraphs, code, footnote, unsubscribeUrl } = letter;
  const unsubscribeLine = unsubscribeUrl && `Stop these e-mails: ${unsubscribeUrl}`;

  return {
    to,
    subject,
    text: [heading, ...paragraphs, code, footnote, unsubscribeLine].filter(Boolean).join('\n\n'),
    html: Mustache.render(TEMPLATE, letter),
    headers: unsubscribeUrl
      ? {
          'List-Unsubscribe': `<${unsubscribeUrl}>`,
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        }
      : {},
  };
}
