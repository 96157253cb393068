import { fireEvent, render, screen } from '@testing-library/react-native';
import { GoalPicker, LevelPicker, SlotPicker } from '..';

test.each([
  ['Fat loss', 'radio', GoalPicker, 'strength', 'fat_loss'],
  ['Advanced', 'radio', LevelPicker, 'beginner', 'advanced'],
  ['Late', 'checkbox', SlotPicker, ['morning'], ['morning', 'late']],
  ['Morning', 'checkbox', SlotPicker, ['morning'], []],
])('pressing %s changes the choice', (name, role, Picker, value, next) => {
  const onChange = jest.fn();
  render(<Picker value={value} onChange={onChange} />);
  expect(screen.getAllByRole(role, { checked: true })).toHaveLength(1);

  fireEvent.press(screen.getByRole(role, { name }));

  expect(onChange).toHaveBeenCalledWith(next);
});
