import { Page } from '@/components/ui';
import type { ReactNode } from 'react';
export function IncomingBackupProvider({ children }: { children: ReactNode }) {
  return children;
}
export function BackupScreen() {
  return <Page>{null}</Page>;
}
export function RestoreScreen() {
  return <Page>{null}</Page>;
}
export function BackupOffer() {
  return null;
}
