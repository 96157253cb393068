import type { Person } from '@liftkin/domain';
import { MoreMenu } from '../ui';
import { useSafetyActions } from './useSafetyActions';

interface Props {
  person: Person;
}

export function SafetyMenu({ person }: Props) {
  const { actionsFor, sheet } = useSafetyActions();

  return (
    <>
      <MoreMenu title={person.displayName} actions={actionsFor(person)} />
      {sheet}
    </>
  );
}
