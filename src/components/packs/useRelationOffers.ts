import { nextRelation, type Card, type Relation, type RelationAction } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useOnline, useServices } from '../../context';
import { useChangeRelation } from '../../queries/packs';
import { firstName } from '../../utils';
import { useToast, type Action } from '../ui';

export interface Offer extends Action {
  icon: LucideIcon;
  /** The one that moves things forward. */
  main?: boolean;
}

export interface RelationOptions {
  /** Offers Accept and Decline for their request, in place of Request back. */
  answers?: boolean;
  /** The pack code by which the member was found. */
  code?: string;
}

/** What the viewer can do about a member, given how the two stand. */
export function useRelationOffers(
  member: Card,
  { answers, code }: RelationOptions,
  askToRemove: () => void,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const online = useOnline();
  const toast = useToast();
  const change = useChangeRelation(member, {
    code,
    onLinked: () => navigation.navigate('NewLink', { memberId: member.id }),
    onChanged(action) {
      haptics.tick();
      toast.show(t(`packs.done.${action}`, { name: firstName(member.displayName) }));
    },
  });

  const offer = (action: RelationAction, icon: LucideIcon): Offer => ({
    label: t(`packs.actions.${action}`),
    icon,
    main: nextRelation(member.relation.state, action) !== 'none',
    busy: change.isPending && change.variables === action,
    disabled: !online,
    onPress: () => change.mutate(action),
  });

  function offersFor(relation: Relation): Offer[] {
    switch (relation.state) {
      case 'none':
        return [offer('send', UserPlus)];
      case 'outgoing':
        return [offer('cancel', UserX)];
      case 'incoming':
        return answers
          ? [offer('decline', X), offer('accept', Check)]
          : [{ ...offer('send', UserCheck), label: t('packs.actions.sendBack') }];
      case 'packmate':
        return [
          {
            label: t('packs.actions.message'),
            icon: MessageCircle,
            main: true,
            onPress: () =>
              navigation.navigate(
                'Conversation',
                { conversationId: relation.conversationId },
                { pop: true },
              ),
          },
          {
            label: t('packs.actions.plan'),
            icon: CalendarPlus,
            onPress: () => navigation.navigate('PlanSession', { inviteeIds: [member.id] }),
          },
          { ...offer('remove', UserMinus), onPress: askToRemove },
        ];
    }
  }

  return { offers: offersFor(member.relation), remove: () => change.mutate('remove') };
}
