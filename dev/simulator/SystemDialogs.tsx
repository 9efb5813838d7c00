import { useState } from 'react';
import type { PickerRequest } from '../../src/services/screenTime/types';
import { APPS, CATEGORIES } from './installedApps';

export function PermissionAlert({ answer }: { answer(allowed: boolean): void }) {
  const title = '“Lamplit” Would Like to Access Screen Time';
  return (
    <div className="system-layer">
      <div className="system-dialog" role="alertdialog" aria-label={title}>
        <strong>{title}</strong>
        <div className="buttons">
          <button onClick={() => answer(true)}>Continue</button>
          <button className="primary" onClick={() => answer(false)}>
            Don’t Allow
          </button>
        </div>
      </div>
    </div>
  );
}

const TOO_MANY = Array.from({ length: 51 }, (_, index) => `app:other-${index}`);
const ROWS = [
  ...[...CATEGORIES, ...APPS].map(({ name, token }) => ({ name, tokens: [token] })),
  { name: 'Lamplit', tokens: ['app:lamplit'] },
  { name: '51 other apps', tokens: TOO_MANY },
];

export function AppPicker({
  request,
  answer,
}: {
  request: PickerRequest;
  answer(tokens: string[] | null): void;
}) {
  const [ticked, setTicked] = useState(request.tokens);
  const { title, header, cancel, done } = request.texts;
  return (
    <div className="system-layer">
      <div className="system-dialog" role="dialog" aria-label={title}>
        <strong>{title}</strong>
        <p>{header}</p>
        {ROWS.map(({ name, tokens }) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={tokens.every((token) => ticked.includes(token))}
              onChange={({ target }) =>
                setTicked(
                  target.checked
                    ? [...ticked, ...tokens]
                    : ticked.filter((token) => !tokens.includes(token)),
                )
              }
            />
            {name}
          </label>
        ))}
        <div className="buttons">
          <button onClick={() => answer(null)}>{cancel}</button>
          <button className="primary" onClick={() => answer(ticked)}>
            {done}
          </button>
        </div>
      </div>
    </div>
  );
}
