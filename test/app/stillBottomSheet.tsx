import { View } from 'react-native';

export { ScrollView as BottomSheetScrollView, View as BottomSheetFooter } from 'react-native';

/** The real sheet waits for a layout that Jest never makes, and its own mock drops the footer. */
export default function BottomSheet({ children, footerComponent: Footer }) {
  return (
    <View>
      {children}
      {Footer && <Footer />}
    </View>
  );
}
