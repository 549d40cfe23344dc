import { CameraView } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CodeReaderProps } from '@/lib/appServices';
import { useText } from '@/lib/hooks/useText';
import { prepareQrDecoder } from '@/lib/services/qrDecoder';
import { PermissionGate } from './PermissionGate';
import { Viewfinder } from './Viewfinder';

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
      <Viewfinder shape="square" hint={t('device.scanHint')}>
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => latestOnCode.current(data)}
        />
      </Viewfinder>
    </PermissionGate>
  );
}
