import { metresBetween, type Position } from '@liftkin/domain';
import { useState } from 'react';
import { Card, Chip, Row, Section } from '../../../src/components/ui';
import { dotted } from '../../../src/utils';
import { GYMS, offset } from '../../town';
import { usePhoneState, type Phone } from '../phone/phones';
import { Select } from '../phone/Select';
import type { PhoneState } from '../phone/state';

type Spot = PhoneState['position'];

const gyms = Object.values(GYMS);
const gymOptions = gyms.map((gym, value) => ({ value, label: dotted(gym.name, gym.addressText) }));

const spotsAround = (gym: Position): [label: string, spot: Spot][] => [
  ['At the gym', offset(gym, 0)],
  ['100 m away', offset(gym, 100)],
  ['500 m away', offset(gym, 500)],
  ['This browser’s', 'browser'],
  ['No fix', 'no_fix'],
];

function isSameSpot(a: Spot, b: Spot) {
  return typeof a === 'string' || typeof b === 'string' ? a === b : metresBetween(a, b) === 0;
}

const gymAround = (position: Spot) =>
  gyms.find(gym => spotsAround(gym).some(([, spot]) => isSameSpot(spot, position)));

interface Props {
  phone: Phone;
}

export function Place({ phone }: Props) {
  const { position, locationPermission } = usePhoneState(phone);
  const [gym, setGym] = useState(gymAround(position) ?? GYMS.northside);
  const isDenied = locationPermission === 'denied';

  function moveTo(spot: Spot) {
    phone.update({ position: spot, locationPermission: isDenied ? 'granted' : locationPermission });
  }

  function chooseGym(index: number) {
    const chosen = gyms[index] ?? gym;

    setGym(chosen);
    moveTo(chosen);
  }

  return (
    <Section title="Position">
      <Card gap="sm">
        <Select label="Gym" options={gymOptions} value={gyms.indexOf(gym)} onChange={chooseGym} />
        <Row role="radiogroup" aria-label="Position" gap="xs" wrap>
          {spotsAround(gym).map(([label, spot]) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              selected={!isDenied && isSameSpot(spot, position)}
              onPress={() => moveTo(spot)}
            />
          ))}
          <Chip
            role="radio"
            label="Denied"
            selected={isDenied}
            onPress={() => phone.update({ locationPermission: 'denied' })}
          />
        </Row>
      </Card>
    </Section>
  );
}
