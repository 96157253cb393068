import createTemplate from '../../server/createTemplate';
import dropTemplate from '../../server/dropTemplate';
import { exportSite } from './site';

/** Runs once before the tests. Playwright calls what it returns once they are over. */
export default async function setUp() {
  await exportSite();
  await createTemplate();

  return dropTemplate;
}
