import published from '../../../docs/openapi.json';
import { describeApi } from '../openApi';

test('docs/openapi.json is what `npm run openapi` would write', () => {
  expect(JSON.parse(JSON.stringify(describeApi()))).toEqual(published);
});
