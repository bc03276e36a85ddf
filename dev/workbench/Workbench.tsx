import { registerRootComponent } from 'expo';
import { useCallback, useState } from 'react';

import type { Simulator } from '../simulator/types';
import { SimulatorPanel } from './SimulatorPanel';

/** The phone frame is an iframe, so that the app's sheets and toasts stay inside it. */
function Workbench() {
  const [simulator, setSimulator] = useState<Simulator>();

  const connectFrame = useCallback((frame: HTMLIFrameElement | null) => {
    frame?.addEventListener('simulatorready', () => {
      frame.contentDocument?.body.classList.add('framed');
      setSimulator(frame.contentWindow?.simulator);
    });
  }, []);

  return (
    <main className="workbench">
      <iframe ref={connectFrame} title="Stadtspur" src={window.location.href} allow="autoplay" />
      <aside>
        <h1>Stadtspur preview</h1>
        {simulator && <SimulatorPanel simulator={simulator} />}
      </aside>
    </main>
  );
}

export function startWorkbench(): void {
  registerRootComponent(Workbench);
}
