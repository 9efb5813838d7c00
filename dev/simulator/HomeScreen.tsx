import { useEffect, useState } from 'react';
import { Lamp } from '../../src/components/lamp/Lamp';
import { ios } from '../services';
import { APPS } from './installedApps';

type App = (typeof APPS)[number];

const lookAt = (app: App) => ({
  app,
  shield: ios.open(app) === 'shielded' ? ios.shieldLook() : null,
});

/** The child's other apps. Whether one opens is up to the Screen Time stand-in alone. */
export function HomeScreen() {
  const [open, setOpen] = useState<ReturnType<typeof lookAt>>();
  const { app, shield } = open ?? {};

  useEffect(() => {
    if (!app) return;
    const timer = setInterval(() => setOpen(lookAt(app)), 250);
    return () => clearInterval(timer);
  }, [app]);

  return (
    <section>
      <h2>The child’s other apps</h2>
      <div className="icons">
        {APPS.map((each) => (
          <button
            key={each.token}
            aria-pressed={each === app}
            style={{ background: each.color }}
            onClick={() => setOpen(lookAt(each))}
          >
            {each.name}
          </button>
        ))}
      </div>
      <div
        className="other-app"
        data-testid="other-app"
        style={{ background: shield?.colors.background ?? app?.color, color: shield?.colors.text }}
      >
        {shield ? (
          <>
            <Lamp brightness={1} size={64} />
            <strong>{shield.title}</strong>
            {shield.subtitle}
          </>
        ) : (
          <strong>{app ? `${app.name} is open` : 'Tap an app to open it'}</strong>
        )}
      </div>
    </section>
  );
}
