import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { useAccessMode } from '@/hooks';
import type { IncomingFile } from '@/services/files/FileService';
import { useServices } from '@/store';

interface IncomingBackup {
  /** The file last opened with the app. Null while the app is locked. */
  file: IncomingFile | null;
  closeFile: () => void;
}

const IncomingBackupContext = createContext<IncomingBackup | null>(null);

/**
 * Opens the Restore screen for each incoming file. children must contain the navigator: its
 * effects run before these, so navigation is ready for the file that launched the app.
 */
export function IncomingBackupProvider({ children }: { children: ReactNode }) {
  const { files } = useServices();
  const navigation = useNavigation();
  const [receivedFile, setReceivedFile] = useState<IncomingFile | null>(null);
  const file = useAccessMode() === 'full' ? receivedFile : null;
  const lastPresentedFile = useRef<IncomingFile>(null);
  const closeFile = useCallback(() => setReceivedFile(null), []);

  useEffect(() => files.subscribeToIncomingFiles(setReceivedFile), [files]);

  useEffect(() => {
    if (!receivedFile) return undefined;
    // If release fails, the next launch deletes the copy.
    return () => void Promise.allSettled([receivedFile.release()]);
  }, [receivedFile]);

  useEffect(() => {
    if (!file || file === lastPresentedFile.current) return;
    lastPresentedFile.current = file;
    Keyboard.dismiss();
    navigation.navigate('Restore', undefined, { pop: true });
  }, [file, navigation]);

  return <IncomingBackupContext value={{ file, closeFile }}>{children}</IncomingBackupContext>;
}

/** Returns the incoming file, and releases it when the caller unmounts. */
export function useIncomingFile(): IncomingFile | null {
  const incomingBackup = useContext(IncomingBackupContext);
  if (!incomingBackup)
    throw new Error('IncomingBackupProvider is missing from the component tree.');
  const { file, closeFile } = incomingBackup;
  useEffect(() => closeFile, [closeFile]);
  return file;
}
