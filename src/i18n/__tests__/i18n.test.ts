import { t } from '..';

test.each(['Tom & <b>Jo’s</b>', '{{slots}}', '$t(common.back)', '$& $1'])(
  'keeps %s as it was typed',
  name => {
    expect(t('training.noSharedSlots', { name, slots: 'evenings' })).toBe(
      `No times in common: ${name} trains evenings`,
    );
  },
);

test('reports a missing key', () => {
  const error = jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  t('common.nothing');

  expect(error).toHaveBeenCalledWith('Missing translation: common.nothing');
});
