import { NewLinkScreen } from '../../screens/packs/NewLinkScreen';
import { PackCodeScreen } from '../../screens/packs/PackCodeScreen';
import { RootStack } from '../RootStack';

export type PackTab = 'members' | 'incoming' | 'outgoing';

export type PacksParams = {
  NewLink: { memberId: string };
  PackCode: { code?: string } | undefined;
};

export const packsScreens = (
  <>
    <RootStack.Screen name="NewLink" component={NewLinkScreen} options={{ animation: 'fade' }} />
    <RootStack.Screen name="PackCode" component={PackCodeScreen} />
  </>
);
