export type GuidePageId =
  'firstVisit' | 'whatToBring' | 'etiquette' | 'spotting' | 'meetingSafely' | 'glossary';

export type GuideParams = {
  Guide: undefined;
  GuidePage: { page: GuidePageId };
};

export const guideScreens = <></>;
