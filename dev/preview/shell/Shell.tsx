import { format } from 'date-fns/format';
import { useEffect, useReducer, useRef } from 'react';
import { DeviceControls } from './DeviceControls';
import { OutputLog } from './OutputLog';
import { ScenarioControls } from './ScenarioControls';
import { ServerControls } from './ServerControls';

const POLL_INTERVAL_MS = 250;

interface Props {
  phoneUrl: string;
}

export function Shell({ phoneUrl }: Props) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const phone = frameRef.current?.contentWindow?.previewPhone;

  // The fakes are plain mutable objects in the frame, so the panel polls them.
  useEffect(() => {
    const timer = setInterval(rerender, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <main className="shell">
      <div className="frame">
        <iframe ref={frameRef} src={phoneUrl} title="Stepmint" />
        <div className="status-bar">{phone && format(phone.fakes.clock.getNowMs(), 'HH:mm')}</div>
      </div>
      <aside className="panel" onChange={rerender}>
        <h1>Preview controls</h1>
        {phone && (
          <>
            <ScenarioControls phone={phone} />
            <DeviceControls phone={phone} />
            <ServerControls phone={phone} />
            <OutputLog phone={phone} />
          </>
        )}
      </aside>
    </main>
  );
}
