import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../context';
import { Button, Card, Stack, Text } from '../ui';

export function CheckInInvitation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();

  return (
    <Card variant="hero">
      <Stack gap="xs">
        <Text variant="heading">{t('home.checkIn.title')}</Text>
        <Text tone="soft">{t('home.checkIn.body')}</Text>
      </Stack>
      <Button
        label={t('gyms.checkIn')}
        icon={MapPin}
        disabled={!online}
        onPress={() => navigation.navigate('GymSearch')}
      />
    </Card>
  );
}
