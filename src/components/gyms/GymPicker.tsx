import type { GymLabel } from '@liftkin/domain';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../queries/core';
import { useWhereabouts } from '../../queries/device';
import { useFavorites, useGymSearch } from '../../queries/gyms';
import { matchesSearch } from '../../utils';
import {
  ErrorText,
  ListCard,
  ListRow,
  Note,
  PickerField,
  SearchField,
  Sheet,
  Tag,
  useSheet,
} from '../ui';
import { gymDetails } from './wording';

const MOST_OFFERED = 8;

interface ChoicesProps {
  /** Gyms that these packmates have saved too come first. */
  sharedWith: readonly string[];
  onChange: (gym: GymLabel) => void;
}

function GymChoices({ sharedWith, onChange }: ChoicesProps) {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const search = useGymSearch(name, useWhereabouts('approximate').fix);
  const favorites = useFavorites(sharedWith).data?.items ?? [];

  const saved = favorites.filter(gym => matchesSearch(gym.name, name));
  const others = itemsOf(search.data).filter(gym => !saved.some(({ id }) => id === gym.id));
  const choices = [
    ...saved,
    ...others.slice(0, MOST_OFFERED).map(gym => ({ ...gym, sharedBy: 0 })),
  ];

  return (
    <>
      <SearchField label={t('gyms.search.label')} value={name} onChangeText={setName} />
      <ErrorText message={search.error?.message} />
      {choices.length > 0 ? (
        <ListCard>
          {choices.map(gym => (
            <ListRow
              key={gym.id}
              icon={gym.favorite ? Star : Dumbbell}
              tone={gym.favorite ? 'amber' : 'muted'}
              title={gym.name}
              subtitle={gymDetails(gym)}
              trailing={gym.sharedBy > 0 && <Tag label={t('gyms.picker.shared')} tone="accent" />}
              onPress={() => onChange(gym)}
            />
          ))}
        </ListCard>
      ) : (
        <Note center>
          {t(name && search.isSuccess ? 'gyms.search.noneNamed.body' : 'gyms.picker.hint')}
        </Note>
      )}
    </>
  );
}

interface Props extends ChoicesProps {
  value: GymLabel | undefined;
  error?: string;
}

export function GymPicker({ value, error, sharedWith, onChange }: Props) {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();

  return (
    <>
      <PickerField
        label={t('gyms.eyebrow')}
        value={value?.name}
        placeholder={t('gyms.picker.title')}
        icon={MapPin}
        error={error}
        onPress={openSheet}
      />
      <Sheet {...sheet} title={t('gyms.picker.title')}>
        <GymChoices
          sharedWith={sharedWith}
          onChange={gym => {
            onChange(gym);
            sheet.onClose();
          }}
        />
      </Sheet>
    </>
  );
}
