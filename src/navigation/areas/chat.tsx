import { ConversationScreen } from '../../screens/chat/ConversationScreen';
import { RootStack } from '../RootStack';

export type ChatParams = {
  Conversation: { conversationId: string };
};

export const chatScreens = (
  <RootStack.Screen
    name="Conversation"
    component={ConversationScreen}
    getId={({ params }) => params.conversationId}
  />
);
