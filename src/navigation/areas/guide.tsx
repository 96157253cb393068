import type { GuidePage } from '../../components/guide/pages';
import { GuidePageScreen } from '../../screens/guide/GuidePageScreen';
import { GuideScreen } from '../../screens/guide/GuideScreen';
import { RootStack } from '../RootStack';

export type GuideParams = {
  Guide: undefined;
  GuidePage: { page: GuidePage };
};

export const guideScreens = (
  <>
    <RootStack.Screen name="Guide" component={GuideScreen} />
    <RootStack.Screen name="GuidePage" component={GuidePageScreen} />
  </>
);
