import { LIMITS } from '@liftkin/domain';
import Share2 from 'lucide-react-native/icons/share-2';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import { linkTo } from '../../navigation/links';
import { useCreatePackCode, usePackCode, useRevokePackCode } from '../../queries/packCodes';
import { formatLongDate, formatTime } from '../../utils';
import { Button, ButtonRow, Card, QueryView, RowsSkeleton, Text } from '../ui';

/** "BX7K 9MQD" */
const inHalves = (code: string) =>
  `${code.slice(0, code.length / 2)} ${code.slice(code.length / 2)}`;

export function OwnPackCode() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const query = usePackCode();
  const create = useCreatePackCode();
  const revoke = useRevokePackCode();

  const share = (code: string) =>
    sharing.shareText(
      t('packs.code.invitation', { code: inHalves(code), link: linkTo.packCode(code) }),
    );

  return (
    <QueryView compact query={query} skeleton={<RowsSkeleton count={2} />}>
      {({ current }) => (
        <Card variant="hero">
          <Text variant="caps" tone="accent">
            {t('packs.code.yours')}
          </Text>
          {current ? (
            <>
              <Text selectable variant="display">
                {inHalves(current.code)}
              </Text>
              <Text variant="small" tone="soft">
                {t('packs.code.expires', {
                  time: formatTime(current.expiresAt),
                  day: formatLongDate(current.expiresAt),
                })}
              </Text>
              <ButtonRow>
                <Button
                  label={t('packs.code.revoke')}
                  variant="secondary"
                  grow={1}
                  busy={revoke.isPending}
                  onPress={() => revoke.mutate({})}
                />
                <Button
                  label={t('packs.code.share')}
                  icon={Share2}
                  grow={2}
                  onPress={() => share(current.code)}
                />
              </ButtonRow>
            </>
          ) : (
            <>
              <Text tone="soft">{t('packs.code.about', { hours: LIMITS.packCode.hours })}</Text>
              <Button
                label={t('packs.code.create')}
                icon={Ticket}
                busy={create.isPending}
                onPress={() => create.mutate({})}
              />
            </>
          )}
        </Card>
      )}
    </QueryView>
  );
}
