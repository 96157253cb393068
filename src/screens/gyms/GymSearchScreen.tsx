import { LIMITS } from '@liftkin/domain';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GymRow } from '../../components/gyms/GymRow';
import { LocationNotice } from '../../components/location/LocationNotice';
import {
  Button,
  EmptyState,
  IconButton,
  OfflineBanner,
  PagedList,
  RowsSkeleton,
  Screen,
  SearchField,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { itemsOf, useWatch } from '../../queries/core';
import { useWhereabouts } from '../../queries/device';
import { useGymSearch } from '../../queries/gyms';
import { formatDistance } from '../../utils';

export function GymSearchScreen({ navigation }: ScreenProps<'GymSearch'>) {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const whereabouts = useWhereabouts('approximate');
  const gyms = useGymSearch(name, whereabouts.fix);

  useWatch(itemsOf(gyms.data).map(({ id }) => id));

  const add = {
    label: t('gyms.add.title'),
    icon: Plus,
    onPress: () => navigation.navigate('AddGym', { name: name.trim() }),
  };
  const nothing = name.trim() ? 'noneNamed' : 'noneNear';

  return (
    <Screen
      back
      scroll={false}
      title={t('gyms.search.title')}
      actions={<IconButton {...add} />}
      banner={<OfflineBanner detail={t('gyms.offline')} />}
      toolbar={<SearchField label={t('gyms.search.label')} value={name} onChangeText={setName} />}
    >
      <PagedList
        grouped
        query={gyms}
        header={gyms.isEnabled && <LocationNotice whereabouts={whereabouts} purpose="gyms" />}
        skeleton={
          gyms.isEnabled || whereabouts.status === 'locating' ? (
            <RowsSkeleton />
          ) : (
            <LocationNotice large whereabouts={whereabouts} purpose="gyms" />
          )
        }
        empty={
          <EmptyState
            icon={MapPinPlus}
            title={t(`gyms.search.${nothing}.title`)}
            body={t(`gyms.search.${nothing}.body`, {
              distance: formatDistance(LIMITS.gyms.radiusM),
            })}
            action={add}
          />
        }
        footer={<Button {...add} label={t('gyms.search.notListed')} variant="secondary" />}
        renderItem={gym => <GymRow gym={gym} />}
      />
    </Screen>
  );
}
