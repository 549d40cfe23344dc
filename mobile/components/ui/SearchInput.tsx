import { useEffect, useEffectEvent, useState } from 'react';
import { Input } from './Input';

const DEBOUNCE_MS = 200;

export function SearchInput({ label, onSearch }: { label: string; onSearch(text: string): void }) {
  const [text, setText] = useState('');
  const reportSearch = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => reportSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return (
    <Input
      label={label}
      placeholder={label}
      inputMode="search"
      maxLength={100}
      autoCorrect={false}
      value={text}
      onChangeText={setText}
    />
  );
}
