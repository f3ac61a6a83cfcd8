import type { ReactNode } from 'react';

import { Column, Surface } from '@/components/ui';
import { createStyleHook, gaps } from '@/theme';

import { EntryField } from './EntryField';
import type { EntryForm } from './useEntryForm';

/** The entry as a notebook page. children are its header. */
export function EntrySheet({ form, children }: { form: EntryForm; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Surface style={styles.sheet}>
      <Column gap={4} style={styles.header}>
        {children}
      </Column>
      <EntryField form={form} />
    </Surface>
  );
}

const useStyles = createStyleHook(({ colors, tints }) => ({
  sheet: {
    flexGrow: 1,
    gap: 0,
    paddingVertical: gaps[12],
    borderTopLeftRadius: gaps[4],
    borderBottomLeftRadius: gaps[4],
    borderLeftWidth: gaps[4],
    borderLeftColor: tints.teal.muted,
  },
  header: { paddingBottom: gaps[8], borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
