import { useEffect, useState } from 'react';

import { presentToast } from '@/hooks';
import { useServices } from '@/store';

/** Always tries to dial, because canCall can report false on a device that is able to. */
export function usePhoneActions(phone: string) {
  const { dialer, clipboard } = useServices();
  const [isCopyOffered, setIsCopyOffered] = useState(false);

  useEffect(() => {
    void dialer.canCall().then((canCall) => {
      if (!canCall) setIsCopyOffered(true);
    });
  }, [dialer]);

  function handleFailure() {
    setIsCopyOffered(true);
    presentToast(`That did not work from here. Please use another phone for ${phone}.`);
  }

  return {
    isCopyOffered,
    callNumber: () => void dialer.openDialer(phone).catch(handleFailure),
    textNumber: (body?: string) => void dialer.openTextMessage(phone, body).catch(handleFailure),
    copyNumber: () => {
      clipboard.copyText(phone);
      presentToast(`Copied ${phone}`);
    },
  };
}
