import { useEffect, useRef } from 'react';

import { showErrorToast } from '@/stores/toast';

/**
 * For a sheet that shows its own errors but can be closed during a request. The returned function
 * watches a request, and shows a toast if it fails after the component has unmounted.
 */
export function useLateErrorToast(): (request: Promise<unknown>) => void {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return (request) => {
    request.catch((error: unknown) => {
      if (!isMounted.current) showErrorToast(error);
    });
  };
}
