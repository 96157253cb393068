import { routes } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import type { CodePurpose } from '../../navigation/areas/auth';
import { useSignIn } from '../../queries/auth';
import { useForm } from '../../utils';

/** Takes an address, has a code sent to it, and moves on to entering that code. */
export function useCodeRequestForm(purpose: CodePurpose, initialEmail = '') {
  const navigation = useNavigation();
  const { requestCode } = useSignIn();

  return useForm({
    schema: routes.requestCode.input,
    initialValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode(email);
      navigation.navigate('EnterCode', { email, purpose });
    },
  });
}
