import { SUBSCRIPTION_STATUSES } from '@lamplit/core';
import { useState } from 'react';
import { LANGUAGE_OPTIONS } from '../../src/constants/languages';
import en from '../../src/i18n/locales/en.json';
import type { AccessError } from '../../src/services/screenTime/types';
import { usePhone, useSystem } from '../phone';
import { TEST_LOGIN } from '../server/testLogin';
import { ios } from '../services';
import { TEST_PASSCODE } from '../setUpFamily';
import { erasePhone, reinstall, relaunch, storeFamily } from './commands';
import { Select, Switch } from './controls';
import { HomeScreen } from './HomeScreen';
import { ReaderControls } from './ReaderControls';

const JUMPS = { '−1 h': -60, '+1 min': 1, '+5 min': 5, '+1 h': 60, '+1 day': 1440 };
const ACCESS_ERRORS = Object.keys(en.permission.error) as AccessError[];

const named = <Value extends string>(values: readonly Value[]) =>
  values.map((value) => [value, value] as const);
const jump = (minutes: number) =>
  usePhone.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + minutes * 60_000 }));

/** The switch is in Settings, so the app is left and returned to. */
function revoke() {
  useSystem.setState({ inFront: false });
  ios.revoke();
  useSystem.setState({ inFront: true });
}

export function Panel() {
  const [failure, setFailure] = useState<Error>();

  return (
    <aside className="panel" aria-label="Simulator">
      <section>
        <h1>Lamplit simulator</h1>
        <p>The real app, on a pretend iPhone. Go through setup, or skip it:</p>
        <button className="primary" onClick={() => storeFamily().then(relaunch, setFailure)}>
          Load a set-up family
        </button>
        {failure && <p role="alert">That failed ({failure.message}). Restart npm run dev.</p>}
        <p>
          Passcode <code>{TEST_PASSCODE}</code>. Login <code>{TEST_LOGIN.email}</code> /{' '}
          <code>{TEST_LOGIN.password}</code>. Mail is printed in the terminal.
        </p>
      </section>
      <HomeScreen />
      <ReaderControls />
      <section>
        <h2>Clock</h2>
        <div className="buttons">
          {Object.entries(JUMPS).map(([label, minutes]) => (
            <button key={label} onClick={() => jump(minutes)}>
              {label}
            </button>
          ))}
          <button onClick={() => usePhone.setState({ clockOffsetMs: 0 })}>Real time</button>
        </div>
      </section>
      <section>
        <h2>Screen Time</h2>
        <Select
          name="accessError"
          label="Asking fails with"
          options={[[null, 'nothing'], ...named(ACCESS_ERRORS)]}
        />
        <Switch name="monitoringFails" label="iOS refuses new wake-ups" />
        <button onClick={revoke}>Revoke the permission</button>
      </section>
      <section>
        <h2>Subscription</h2>
        <Select
          name="billing"
          label="Billing"
          options={[
            ['fake', 'In-memory fake'],
            ['api', 'Production, over the API'],
          ]}
          onChange={relaunch}
        />
        <Select
          name="subscription"
          label="The fake’s status"
          options={named(SUBSCRIPTION_STATUSES)}
        />
        <Switch name="declinesPurchases" label="The fake declines purchases" />
      </section>
      <section>
        <h2>Device</h2>
        <Switch name="online" label="Online" />
        <Switch name="doubleText" label="Double-size text" />
        <Select
          name="size"
          label="Size"
          options={[
            ['small', '320 × 568'],
            ['phone', '390 × 844'],
            ['tablet', '820 × 1180'],
          ]}
        />
        <Select
          name="language"
          label="Device language"
          options={LANGUAGE_OPTIONS.map(({ value, label }) => [value, label])}
          onChange={relaunch}
        />
        <div className="buttons">
          <button onClick={() => useSystem.setState({ inFront: false })}>Leave the app</button>
          <button onClick={relaunch}>Kill and reopen</button>
          <button onClick={reinstall}>Reinstall</button>
          <button onClick={erasePhone}>Erase everything</button>
        </div>
      </section>
    </aside>
  );
}
