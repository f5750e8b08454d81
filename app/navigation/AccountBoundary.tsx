import { Fragment, useState, type ReactNode } from 'react';

import { useUserId } from '@/stores/session';

/**
 * A screen keeps its state through an expired session and through a guest's sign-in. This mounts
 * `children` again when another account signs in than the one whose data they hold.
 */
export function AccountBoundary({ children }: { children: ReactNode }) {
  const userId = useUserId();
  const [ownerId, setOwnerId] = useState(userId);
  const [ownerChangeCount, setOwnerChangeCount] = useState(0);
  if (userId !== null && userId !== ownerId) {
    setOwnerId(userId);
    if (ownerId !== null) setOwnerChangeCount(ownerChangeCount + 1);
  }
  return <Fragment key={ownerChangeCount}>{children}</Fragment>;
}
