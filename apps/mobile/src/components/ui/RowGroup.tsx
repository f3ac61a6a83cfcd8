import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, gaps, type TintName } from '@/theme';

import { Surface } from './Surface';

/** A card of rows separated by dividers. */
export function RowGroup({
  children,
  ...surfaceProps
}: {
  tintName?: TintName;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Surface {...surfaceProps} style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </>
      ))}
    </Surface>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { gap: 0, padding: 0 },
  divider: { height: 1, marginHorizontal: gaps[16], backgroundColor: colors.divider },
}));
