import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useTransientStore } from '@/store';
import type { StackRoutes } from '@/types/routes';

/** Consumes the pending hand-over, and returns a stack that shows it above the lock screen. */
export function useHandOverState(): InitialState | undefined {
  const [summary] = useState(useTransientStore((state) => state.pendingHandOver));
  const updateTransientState = useTransientStore((state) => state.update);

  useEffect(() => updateTransientState({ pendingHandOver: null }), [updateTransientState]);

  if (!summary) return undefined;
  const params: StackRoutes['DoctorHandOver'] = { summary };
  return { routes: [{ name: 'Lock' }, { name: 'DoctorHandOver', params }] };
}
