import { PRINTING_ADVICE } from '@linden/shared';

import { useSharing } from '@/hooks';

import { ConfirmDialog } from './ConfirmDialog';

interface SharePageDialogProps {
  isOpen: boolean;
  title: string;
  fileName: string;
  createHtml: () => string | Promise<string>;
  onClose: () => void;
}

/** Warns that a printable page leaves the app, and shares it on confirmation. */
export function SharePageDialog({ fileName, createHtml, ...dialogProps }: SharePageDialogProps) {
  const { shareFile } = useSharing();
  const sharePage = () =>
    void shareFile(async () => ({
      name: fileName,
      mimeType: 'text/html',
      text: await createHtml(),
    }));

  return (
    <ConfirmDialog
      {...dialogProps}
      message={`The page will leave Linden, and anyone who has it can read it. ${PRINTING_ADVICE}`}
      confirmLabel="Share the page"
      onConfirm={sharePage}
    />
  );
}
