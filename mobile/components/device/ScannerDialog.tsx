import { useRef, useState } from 'react';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { HeaderButton } from '@/components/ui/IconButton';
import { services } from '@/lib/appServices';
import { useText } from '@/lib/hooks/useText';

interface Props {
  title: string;
  onCode(code: string): void;
  onClose(): void;
}

/** Accepts one QR code, then closes. */
export function ScannerDialog({ title, onCode, onClose }: Props) {
  const t = useText();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasScanned = useRef(false);

  function acceptCode(code: string): void {
    if (hasScanned.current) return;
    hasScanned.current = true;
    onClose();
    onCode(code);
  }

  return (
    <FullScreenDialog
      title={title}
      onClose={onClose}
      actions={
        <HeaderButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight-on'}
          label={t(isTorchOn ? 'device.torchOff' : 'device.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
    >
      <services.CodeReader isTorchOn={isTorchOn} onCode={acceptCode} />
    </FullScreenDialog>
  );
}
