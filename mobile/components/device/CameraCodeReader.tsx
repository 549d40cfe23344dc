import { useEffect, useRef } from 'react';
import type { CodeReaderProps } from '@/lib/appServices';
import { useText } from '@/lib/hooks/useText';
import { prepareQrDecoder } from '@/lib/services/qrDecoder';
import { CameraPreview } from './CameraPreview';
import { PermissionGate } from './PermissionGate';

prepareQrDecoder();

export function CameraCodeReader({ onCode, isTorchOn }: CodeReaderProps) {
  const t = useText();
  // On the web, CameraView keeps the first onBarcodeScanned closure.
  const latestOnCode = useRef(onCode);
  useEffect(() => {
    latestOnCode.current = onCode;
  });
  return (
    <PermissionGate kind="camera">
      <CameraPreview
        frameShape="square"
        hint={t('device.scanHint')}
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => latestOnCode.current(data)}
      />
    </PermissionGate>
  );
}
