import type { ComponentProps } from 'react';

import { Page } from './Page';
import { QueryErrorNotice } from './QueryErrorNotice';

interface LoadingPageProps extends Pick<ComponentProps<typeof Page>, 'title' | 'background'> {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Replaces a page until its query succeeds. */
export function LoadingPage({ hasFailed, onRetry, ...pageProps }: LoadingPageProps) {
  return <Page {...pageProps}>{hasFailed && <QueryErrorNotice onRetry={onRetry} />}</Page>;
}
