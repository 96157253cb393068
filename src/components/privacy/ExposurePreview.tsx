import { exposureTo, ONLOOKERS, type Onlooker, type Privacy } from '@liftkin/domain';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context';
import { goalAndLevel, MemberRow } from '../member';
import { Avatar, Card, IconLine, ListRow, SegmentedTabs, Text } from '../ui';

interface Props {
  privacy: Privacy;
}

export function ExposurePreview({ privacy }: Props) {
  const { t } = useTranslation();
  const { id, displayName, photoUrl, goal, level } = useAccount();
  const [onlooker, setOnlooker] = useState<Onlooker>('stranger');
  const exposure = exposureTo(onlooker, privacy);

  const fact = (name: 'discover' | 'checkIn') => ({
    can: exposure[name],
    text: t(`privacy.preview.${name}.${exposure[name] ? 'yes' : 'no'}`),
  });
  const facts = [
    onlooker === 'packmate' ? { can: true, text: t('privacy.preview.chat') } : fact('discover'),
    fact('checkIn'),
    { can: false, text: t('privacy.preview.never') },
  ];

  return (
    <Card variant="hero" gap="sm" aria-label={t('privacy.preview.title')}>
      <Text variant="caps" tone="accent">
        {t('privacy.preview.title')}
      </Text>
      <SegmentedTabs
        tabs={ONLOOKERS.map(value => ({ value, label: t(`privacy.preview.onlookers.${value}`) }))}
        value={onlooker}
        onChange={setOnlooker}
      />

      {exposure.profile && displayName && goal && level ? (
        <MemberRow
          member={{ id, displayName, photoUrl }}
          subtitle={goalAndLevel({ goal, level })}
        />
      ) : (
        <ListRow leading={<Avatar person={null} />} title={t('privacy.preview.unseen')} />
      )}

      {facts.map(({ can, text }) => (
        <IconLine
          key={text}
          small
          icon={can ? Eye : EyeOff}
          iconTone={can ? 'accent' : 'muted'}
          tone={can ? 'default' : 'soft'}
        >
          {text}
        </IconLine>
      ))}
    </Card>
  );
}
