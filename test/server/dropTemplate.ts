import { dropDatabase } from '../../dev/server/database';

export default function dropTemplate() {
  return dropDatabase(process.env.TEMPLATE_DATABASE);
}
