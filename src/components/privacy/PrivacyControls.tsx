import { DISCOVERABILITIES, VISIBILITIES, type Privacy } from '@liftkin/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { ListCard, RadioGroup, Section, SwitchRow } from '../ui';
import { ExposurePreview } from './ExposurePreview';

interface Props {
  privacy: Privacy;
  onChange: (change: Partial<Privacy>) => void;
}

export function PrivacyControls({ privacy, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <ExposurePreview privacy={privacy} />

      <Section title={t('privacy.checkIns.title')}>
        <ListCard>
          <SwitchRow
            icon={MapPin}
            title={t('privacy.checkIns.label')}
            description={t(privacy.shareCheckins ? 'privacy.checkIns.on' : 'privacy.checkIns.off')}
            value={privacy.shareCheckins}
            onChange={shareCheckins => onChange({ shareCheckins })}
          />
        </ListCard>
      </Section>

      <RadioGroup
        title={t('privacy.visibility.title')}
        options={VISIBILITIES.map(value => ({
          value,
          ...t(`privacy.visibility.${value}`, { returnObjects: true }),
        }))}
        value={privacy.visibility}
        onChange={visibility => onChange({ visibility })}
      />

      <RadioGroup
        title={t('privacy.discoverableBy.title')}
        hint={
          privacy.visibility === 'everyone' ? undefined : t('privacy.discoverableBy.overridden')
        }
        options={DISCOVERABILITIES.map(value => ({
          value,
          ...t(`privacy.discoverableBy.${value}`, { returnObjects: true }),
        }))}
        value={privacy.discoverableBy}
        onChange={discoverableBy => onChange({ discoverableBy })}
      />
    </>
  );
}
