import { useState, type ReactNode } from 'react';
import { DeviceControls } from './DeviceControls';
import { FlightControls } from './FlightControls';
import { PhoneControls } from './PhoneControls';
import type { DevPanelProps } from './props';

/** Sets the pretend world. It is no part of the app, so it is plain HTML, styled by panel.css. */
export function DevPanel(props: DevPanelProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <aside
      id="dev-panel"
      aria-label="Pretend world"
      onKeyDown={({ key }) => key === 'Escape' && setOpen(false)}
    >
      {isOpen && (
        <div className="drawer">
          <header>
            Pretend world
            <button onClick={() => setOpen(false)}>Hide</button>
          </header>
          <FlightControls {...props} />
          <PhoneControls {...props} />
          <DeviceControls {...props} />
        </div>
      )}
      <button
        className="tab"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        onClick={() => setOpen(!isOpen)}
      >
        DEV
      </button>
    </aside>
  );
}
