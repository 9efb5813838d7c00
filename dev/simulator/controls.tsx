import { usePhone, type PhoneSettings } from '../phone';

type Switchable = {
  [Name in keyof PhoneSettings]-?: PhoneSettings[Name] extends boolean ? Name : never;
}[keyof PhoneSettings];

export function Switch({ name, label }: { name: Switchable; label: string }) {
  return (
    <label>
      <input
        type="checkbox"
        checked={usePhone((phone) => phone[name])}
        onChange={({ target }) => usePhone.setState({ [name]: target.checked })}
      />
      {label}
    </label>
  );
}

interface SelectProps<Name extends keyof PhoneSettings> {
  name: Name;
  label: string;
  options: (readonly [value: PhoneSettings[Name], label: string])[];
  onChange?(): void;
}

export function Select<Name extends keyof PhoneSettings>({
  name,
  label,
  options,
  onChange,
}: SelectProps<Name>) {
  const current = usePhone((phone) => phone[name]);
  return (
    <label className="select">
      {label}
      <select
        value={options.findIndex(([value]) => value === current)}
        onChange={({ target }) => {
          usePhone.setState({ [name]: options[target.selectedIndex]?.[0] });
          onChange?.();
        }}
      >
        {options.map(([, text], index) => (
          <option key={text} value={index}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
