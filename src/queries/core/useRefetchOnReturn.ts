import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Refetches when a screen comes back into focus: nothing was watched for it meanwhile. */
export function useRefetchOnReturn({ refetch }: { refetch: () => unknown }) {
  const hasLeft = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current) refetch();

      return () => {
        hasLeft.current = true;
      };
    }, [refetch]),
  );
}
