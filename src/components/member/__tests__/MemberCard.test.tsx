import { render, screen } from '@testing-library/react-native';
import { MemberCard } from '..';
import { aCard } from '../../../../test/app';

function showTomas(match) {
  const card = aCard({
    displayName: 'Tomas A',
    preferredSlots: ['late', 'morning', 'evening'],
    styles: ['powerlifting', 'running'],
    helpsBeginners: true,
  });

  render(<MemberCard member={{ ...card, match: { ...card.match, ...match } }} />);
}

test('says in words what the pair shares', () => {
  showTomas({ score: 85, sharedSlots: ['morning', 'evening'], sharedStyles: ['powerlifting'] });

  expect(screen.getByLabelText('Match score 85')).toBeOnTheScreen();
  expect(screen.getByText('You both train mornings and evenings')).toBeOnTheScreen();
  expect(screen.getByLabelText('Powerlifting, like you')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Running, like you')).not.toBeOnTheScreen();
  expect(screen.getByText('Happy to help beginners')).toBeOnTheScreen();
});

test('tells a pair with no shared time when the other one trains', () => {
  showTomas({ sharedSlots: [] });

  expect(
    screen.getByText('No times in common: Tomas trains mornings, evenings and late nights'),
  ).toBeOnTheScreen();
});
