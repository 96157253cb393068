import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { IconLine } from './IconLine';

interface Props {
  message?: string | null;
}

/** Why something was refused, announced as it appears. Draws nothing without a message. */
export function ErrorText({ message }: Props) {
  if (!message) return null;

  return (
    <View role="alert" aria-live="polite">
      <IconLine icon={CircleAlert} iconTone="danger" tone="danger" small>
        {message}
      </IconLine>
    </View>
  );
}
