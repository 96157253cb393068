import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describeApi } from './openApi';

writeFileSync(
  path.join(__dirname, '../../docs/openapi.json'),
  `${JSON.stringify(describeApi(), null, 1)}\n`,
);
