import { useNavigation } from '@react-navigation/native';
import { useToast } from '../components/ui';
import { useServices } from '../context';

/** Gives a function that confirms a save and closes the screen. */
export function useLeaveSaved(message: string) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const toast = useToast();

  return () => {
    haptics.success();
    toast.show(message);
    if (navigation.isFocused()) navigation.goBack();
  };
}
