import { useEffect, useState } from 'react';

import type { DevControls } from '../phone/types';

const PHONE_READY_EVENT = 'phoneready';

export interface Phone {
  /** False from a relaunch until the next phone has started. */
  isRunning: boolean;
  controls: DevControls;
  status: ReturnType<DevControls['getStatus']>;
}

/** Called inside the frame. */
export function publishControls(controls: DevControls): void {
  window.devControls = controls;
  window.frameElement?.dispatchEvent(
    new CustomEvent(PHONE_READY_EVENT, { bubbles: true, detail: controls })
  );
}

/** The phone in the frame; null until it has started. */
export function usePhone(): Phone | null {
  const [phone, setPhone] = useState<Phone | null>(null);
  useEffect(() => {
    function connectPhone(event: Event) {
      const controls = (event as CustomEvent<DevControls>).detail;
      const readStatus = () =>
        setPhone({ isRunning: true, controls, status: controls.getStatus() });
      window.devControls = controls;
      controls.subscribeToStatus(readStatus);
      readStatus();
      (event.target as HTMLIFrameElement).contentWindow?.addEventListener(
        'pagehide',
        () => setPhone((current) => current && { ...current, isRunning: false })
      );
    }
    window.addEventListener(PHONE_READY_EVENT, connectPhone);
    return () => window.removeEventListener(PHONE_READY_EVENT, connectPhone);
  }, []);
  return phone;
}
