import { gymFields, LIMITS } from '@liftkin/domain';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  FormField,
  OfflineBanner,
  Screen,
  SubmitButton,
} from '../../components/ui';
import { useServices } from '../../context';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { useAddGym } from '../../queries/gyms';
import { hasCode } from '../../services';
import { useForm } from '../../utils';

export function AddGymScreen({ navigation, route }: ScreenProps<'AddGym'>) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const addGym = useAddGym();
  const existingId = hasCode(addGym.error, 'duplicate_gym') ? addGym.error.gymId : undefined;
  const openGym = (gymId: string) => navigation.replace('GymDetail', { gymId });

  const form = useForm({
    schema: gymFields,
    initialValues: { name: route.params?.name ?? '', addressText: '' },
    async onSubmit(fields) {
      const gym = await addGym.mutateAsync(fields);
      haptics.success();
      openGym(gym.id);
    },
  });

  return (
    <Screen
      back
      gap="xl"
      title={t('gyms.add.title')}
      subtitle={t('gyms.add.body')}
      banner={<OfflineBanner detail={t('gyms.offline')} />}
      footer={
        existingId ? (
          <>
            <Callout icon={Dumbbell} title={t('gyms.add.duplicate')} body={form.status} />
            <Button label={t('gyms.add.openExisting')} onPress={() => openGym(existingId)} />
          </>
        ) : (
          <SubmitButton form={form} label={t('gyms.add.submit')} />
        )
      }
    >
      <FormField
        form={form}
        name="name"
        label={t('gyms.add.name')}
        limit={LIMITS.gymName.max}
        autoCapitalize="words"
        onChangeText={() => addGym.reset()}
      />
      <FormField
        form={form}
        name="addressText"
        label={t('gyms.add.address')}
        hint={t('gyms.add.addressHint')}
        autoCapitalize="words"
      />
      <Callout icon={MapPin} title={t('gyms.add.pin.title')} body={t('gyms.add.pin.body')} />
      {!existingId && <DiscardGuard form={form} />}
    </Screen>
  );
}
