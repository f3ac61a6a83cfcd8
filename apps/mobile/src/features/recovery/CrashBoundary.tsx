import { Component, type ReactNode } from 'react';

import { AppButton, EmptyView, Page } from '@/components/ui';

/** Replaces a screen that throws with a page that keeps Back and Help now. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Page
        footer={
          <AppButton label="Try again" onPress={() => this.setState({ hasCrashed: false })} />
        }
      >
        <EmptyView
          sceneId="error"
          title="This page did not open"
          message="It was nothing you did. What you have saved is still here."
        />
      </Page>
    );
  }
}
