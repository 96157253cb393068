export type ChatParams = {
  Conversation: { conversationId: string };
};

export const chatScreens = <></>;
