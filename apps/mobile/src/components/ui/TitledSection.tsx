import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Column } from './Stack';

export function TitledSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column>
      <AppText variant="subheading" role="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
