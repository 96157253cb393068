import Plane from 'lucide-react-native/icons/plane';
import ServerOff from 'lucide-react-native/icons/server-off';
import { ListCard, Section, SwitchRow } from '../../../src/components/ui';
import { usePhoneState, type Phone } from '../phone/phones';

interface Props {
  phone: Phone;
}

export function Network({ phone }: Props) {
  const { online, serverReachable } = usePhoneState(phone);

  return (
    <Section title="Network">
      <ListCard>
        <SwitchRow
          icon={Plane}
          title="Offline"
          value={!online}
          onChange={isOffline => phone.update({ online: !isOffline })}
        />
        <SwitchRow
          icon={ServerOff}
          title="Server unreachable"
          value={!serverReachable}
          onChange={isDown => phone.update({ serverReachable: !isDown })}
        />
      </ListCard>
    </Section>
  );
}
