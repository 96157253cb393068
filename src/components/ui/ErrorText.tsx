import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { IconLine } from './IconLine';

interface Props {
  message?: string | null;
}

/** Why something was refused, announced as it appears. Draws nothing without a message. */
export function ErrorText({ message }: Props) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;

  return (
    <View role="alert" accessible>
      <IconLine icon={CircleAlert} iconTone="danger" tone="danger" small>
        {message}
      </IconLine>
    </View>
  );
}
