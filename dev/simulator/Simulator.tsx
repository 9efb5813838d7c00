import './frame.css';
import './panel.css';
import type { PropsWithChildren } from 'react';
import tokens from '../../src/constants/tokens.json';
import { usePhone, useSystem } from '../phone';
import { Panel } from './Panel';
import { AppPicker, PermissionAlert } from './SystemDialogs';
import { useClock } from './useClock';

// A browser has no Dynamic Type, so the type scale itself is doubled.
const DOUBLE_TEXT = Object.entries(tokens.type)
  .map(
    ([name, [size = 0, line = 0]]) =>
      `body .text-${name}{font-size:${size * 2}px;line-height:${line * 2}px}`,
  )
  .join('');

function StatusBar() {
  const time = useClock().toLocaleString('en', {
    weekday: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
  const online = usePhone((phone) => phone.online);
  const microphoneOpen = useSystem((system) => system.microphoneOpen);
  return (
    <div className="status-bar">
      <span>{time}</span>
      <span>{[microphoneOpen && '● Mic', !online && 'Offline'].filter(Boolean).join(' ')}</span>
    </div>
  );
}

export function Simulator({ children }: PropsWithChildren) {
  const { size, doubleText } = usePhone();
  const { running, inFront, alert, picker } = useSystem();

  return (
    <div className={`simulator size-${size}`}>
      {doubleText && <style>{DOUBLE_TEXT}</style>}
      <main className="phone" aria-label="Lamplit">
        <StatusBar />
        <div className="app">{running && children}</div>
        {!inFront && (
          <div className="system-layer away">
            <button onClick={() => useSystem.setState({ inFront: true })}>Return to Lamplit</button>
          </div>
        )}
        {alert && <PermissionAlert {...alert} />}
        {picker && <AppPicker {...picker} />}
      </main>
      <Panel />
    </div>
  );
}
