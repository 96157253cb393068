import { routes } from '@liftkin/domain';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { useCodeOwner, useLookUpPackCode } from '../../queries/packCodes';
import { hasCode } from '../../services';
import { useForm } from '../../utils';
import { MemberCard } from '../member';
import { FormField, Stack, SubmitButton } from '../ui';
import { RelationActions } from './RelationActions';

interface Props {
  /** From a link that was tapped. */
  initialCode?: string;
}

export function PackCodeLookup({ initialCode = '' }: Props) {
  const { t } = useTranslation();
  const lookUp = useLookUpPackCode();
  const code = lookUp.isSuccess ? lookUp.variables.code : '';
  const owner = useCodeOwner(code);

  const form = useForm({
    schema: routes.lookUpPackCode.input,
    initialValues: { code: initialCode },
    onSubmit: typed =>
      lookUp.mutateAsync(typed).catch(error => {
        throw hasCode(error, 'not_found') ? new Error(t('packs.code.wrong')) : error;
      }),
  });

  return (
    <Stack>
      <FormField
        form={form}
        name="code"
        label={t('packs.code.theirs')}
        placeholder={t('packs.code.placeholder')}
        icon={Ticket}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={() => lookUp.reset()}
        onSubmitEditing={form.submitForm}
      />
      {owner.isSuccess ? (
        <MemberCard
          member={owner.data}
          subtitle={t('profile.memberSince', { year: owner.data.memberSince })}
        >
          <RelationActions member={owner.data} code={code} />
        </MemberCard>
      ) : (
        <SubmitButton form={form} label={t('packs.code.find')} />
      )}
    </Stack>
  );
}
