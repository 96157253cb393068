import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { matchHeadline } from '../../components/discover/wording';
import { LinkArt } from '../../components/packs/LinkArt';
import { SuggestedSession } from '../../components/sessions/SuggestedSession';
import { Button, Heading, QueryView, Screen, Stack } from '../../components/ui';
import { useMember, useServices } from '../../context';
import type { ScreenProps } from '../../navigation/types';
import { useMemberProfile } from '../../queries/matching';
import { firstName } from '../../utils';

export function NewLinkScreen({ navigation, route }: ScreenProps<'NewLink'>) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const me = useMember();
  const { memberId } = route.params;
  const query = useMemberProfile(memberId);
  const member = query.data;
  const link = member?.relation.state === 'packmate' ? member.relation : undefined;

  const isLinked = Boolean(link);
  const hasEnded = query.isFetchedAfterMount && !query.isFetching && (query.isError || !isLinked);

  useEffect(() => {
    if (isLinked) haptics.success();
  }, [haptics, isLinked]);

  // An old notification can lead here after the link has gone.
  useEffect(() => {
    if (hasEnded) navigation.replace('MemberProfile', { memberId });
  }, [hasEnded, memberId, navigation]);

  if (!member || !link) {
    return (
      <Screen back>
        <QueryView query={query} skeleton={null}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('packs.link.hello')}
            icon={MessageCircle}
            onPress={() =>
              navigation.replace('Conversation', { conversationId: link.conversationId })
            }
          />
          <Button
            label={t('packs.link.later')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <Stack gap="xl" justify="center" style={styles.moment}>
        <LinkArt me={me} packmate={member} />
        <Heading
          center
          eyebrow={t(link.mutual ? 'packs.link.mutual' : 'packs.link.accepted')}
          title={t('packs.link.title', { name: firstName(member.displayName) })}
          subtitle={matchHeadline(member.match)}
        />
      </Stack>
      <SuggestedSession member={member} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  moment: { flexGrow: 1 },
});
