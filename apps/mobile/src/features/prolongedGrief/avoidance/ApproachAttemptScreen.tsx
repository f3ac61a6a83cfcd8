import {
  findLatestAttempt,
  isAttemptOpen,
  type ApproachAttempt,
  type ApproachStep,
} from '@linden/shared';
import { useCallback } from 'react';

import { LoadingPage } from '@/components/ui';
import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';
import type { ScreenProps } from '@/types/routes';

import { AfterPage, BeforePage, DuringPage } from './AttemptPages';
import { useAttempt } from './useAttempt';

interface AttemptProps {
  step: ApproachStep;
  /** An attempt that can be resumed. */
  openAttempt: ApproachAttempt | null;
}

async function loadAttempt(repository: Repository, stepId: string): Promise<AttemptProps | null> {
  const now = new Date();
  const step = await repository.approachStep.get(stepId);
  const latest = findLatestAttempt(await repository.approachAttempt.list({ stepId }), now);
  return step && { step, openAttempt: latest && isAttemptOpen(latest, now) ? latest : null };
}

function Attempt({ step, openAttempt }: AttemptProps) {
  const { attempt, startAttempt, updateAttempt, saveAndClose } = useAttempt(step.id, openAttempt);

  if (!attempt) return <BeforePage stepText={step.text} onStart={startAttempt} />;
  if (attempt.status === 'started') {
    return (
      <DuringPage stepText={step.text} onEnd={(status) => updateAttempt({ ...attempt, status })} />
    );
  }
  return (
    <AfterPage
      attempt={attempt}
      onRate={(intensityAfter) => updateAttempt({ ...attempt, intensityAfter })}
      onDone={saveAndClose}
    />
  );
}

export function ApproachAttemptScreen({ route }: ScreenProps<'ApproachAttempt'>) {
  const { stepId } = route.params;
  const { data, hasFailed, retry } = useRepositoryQuery(
    [],
    useCallback((repository: Repository) => loadAttempt(repository, stepId), [stepId])
  );
  return data ? <Attempt {...data} /> : <LoadingPage hasFailed={hasFailed} onRetry={retry} />;
}
