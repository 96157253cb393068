import { useMutation } from '@tanstack/react-query';
import { Avatar, ListCard, ListRow, Section, Text } from '../../../src/components/ui';
import { TEST_LOGINS, TEST_PASSWORD } from '../../testLogins';
import { fetchTestTokens } from '../devServer';
import type { Phone } from '../phone/phones';

interface Props {
  phone: Phone;
}

export function Logins({ phone }: Props) {
  const signIn = useMutation({
    mutationFn: fetchTestTokens,
    onSuccess: tokens => phone.update({ signInWith: tokens }),
  });

  return (
    <Section title="Sign in as">
      <ListCard>
        {TEST_LOGINS.map(({ name, email, about }) => (
          <ListRow
            key={email}
            leading={<Avatar person={{ id: email, displayName: name, photoUrl: null }} size={40} />}
            title={about}
            subtitle={email}
            aria-label={`Sign in as ${name}`}
            onPress={() => signIn.mutate(email)}
          />
        ))}
      </ListCard>
      <Text selectable variant="small" tone={signIn.isError ? 'danger' : 'muted'}>
        {signIn.isError
          ? `That didn’t work. Is the server running, and is the password still ${TEST_PASSWORD}?`
          : `The password for each is ${TEST_PASSWORD}`}
      </Text>
    </Section>
  );
}
