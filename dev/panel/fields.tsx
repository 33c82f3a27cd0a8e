import { useState, type ReactNode } from 'react';
import { errorMessage } from '@/utils/errorMessage';

export function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface TickProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Tick({ label, checked, onChange }: TickProps): ReactNode {
  return (
    <label className="tick">
      {label}
      <input
        type="checkbox"
        checked={checked}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

interface OptionsProps<Value> {
  options: Record<string, Value>;
  chosen?: Value;
  onChoose: (value: Value) => void;
}

export function Options<Value>({ options, chosen, onChoose }: OptionsProps<Value>): ReactNode {
  return (
    <div className="thirds">
      {Object.entries(options).map(([label, value]) => (
        <button key={label} aria-pressed={value === chosen} onClick={() => onChoose(value)}>
          {label}
        </button>
      ))}
    </div>
  );
}

/** Runs an action, and gives the line that says why it last failed. */
export function useAttempt(): [
  attempt: (action: () => unknown) => Promise<void>,
  failure: ReactNode,
] {
  const [message, setMessage] = useState<string | null>(null);
  async function attempt(action: () => unknown): Promise<void> {
    setMessage(null);
    try {
      await action();
    } catch (error) {
      setMessage(errorMessage(error));
    }
  }
  return [attempt, message && <p role="alert">{message}</p>];
}
