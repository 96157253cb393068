import { POLICIES, POLICY_NAMES } from '@liftkin/domain';
import { Router } from 'express';
import type { Context } from '../context';
import { renderPage } from '../http/page';
import type { Settings } from '../settings';

export const getSupport = ({ settings }: Context) => ({ email: settings.supportEmail });

/** The pages that the app stores ask for: `/rules`, `/privacy` and `/delete-account`. */
export function policyPages({ supportEmail }: Settings) {
  const pages = Router();
  const contact = { heading: 'Contact', paragraphs: [`Write to ${supportEmail}.`] };

  for (const name of POLICY_NAMES) {
    const { title, sections } = POLICIES[name];
    const html = renderPage({ title, sections: [...sections, contact] });

    pages.get(`/${name}`, (_request, response) => {
      response.send(html);
    });
  }

  return pages;
}
