import { useState } from 'react';
import { useAppearance } from '../../hooks/useAppearance';
import { OptionSheet } from '../../ui/OptionSheet';
import { Row } from '../../ui/Row';

const OPTIONS = [
  { value: 'system', label: 'System', icon: 'sparkles' },
  { value: 'light', label: 'Light', icon: 'sun' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];

export function AppearanceRow() {
  const { appearance, setAppearance } = useAppearance();
  const [isChoosing, setIsChoosing] = useState(false);
  const { label } = OPTIONS.find(({ value }) => value === appearance);
  return (
    <>
      <Row icon="moon" label="Appearance" value={label} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <OptionSheet
          title="Appearance"
          options={OPTIONS}
          selectedValue={appearance}
          onSelect={setAppearance}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
