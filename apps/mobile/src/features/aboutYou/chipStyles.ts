import { StyleSheet } from 'react-native';

export const chipStyles = StyleSheet.create({
  growing: { flexGrow: 1 },
  fullWidth: { width: '100%' },
});
