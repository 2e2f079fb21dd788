import {useEffect, type ReactNode} from 'react';

import {useServices} from '../contexts/ServicesContext';
import {selectIsRehydrated, useAppSelector} from '../store';

type StorageGateProps = {children: ReactNode};

/** Keeps the splash screen up until the store has loaded, since earlier actions would be discarded. */
export default function StorageGate({children}: StorageGateProps): ReactNode {
  const {hideSplash} = useServices();
  const isRehydrated = useAppSelector(selectIsRehydrated);

  useEffect(() => {
    if (isRehydrated) {
      void hideSplash();
    }
  }, [isRehydrated, hideSplash]);

  return isRehydrated ? children : null;
}
