export type PackTab = 'members' | 'incoming' | 'outgoing';

export type PacksParams = {
  NewLink: { memberId: string };
  PackCode: { code?: string } | undefined;
};

export const packsScreens = <></>;
