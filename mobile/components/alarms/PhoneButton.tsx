import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useText } from '@/lib/hooks/useText';

export function PhoneButton({
  contact,
  onDial,
}: {
  contact: { name: string; phone: string };
  onDial?(): unknown;
}) {
  const t = useText();
  const dialNumber = () =>
    Promise.all([onDial?.(), Linking.openURL(`tel:${contact.phone.replace(/[^+\d]/g, '')}`)]);
  return (
    <Button
      grow
      icon="call"
      label={`${t('sos.call', { name: contact.name })} · ${contact.phone}`}
      onPress={dialNumber}
    />
  );
}
