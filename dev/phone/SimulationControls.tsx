import { useQuery } from '@tanstack/react-query';
import type { Place } from '@watchround/core/fields';
import type { ComponentType } from 'react';
import { SafeAreaView } from 'react-native';
import { CameraCodeReader } from '@/components/device/CameraCodeReader';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Column } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { space, usePalette } from '@/constants/theme';
import type { CodeReaderProps } from '@/lib/appServices';
import { getDevServerUrl } from './devServer';
import { useSimulatedLocation } from './switchablePosition';

type PrintedCode = Place & { id: string; name: string; routeName: string; code: string };

const fetchPrintedCodes = async (): Promise<PrintedCode[]> =>
  (await fetch(`${getDevServerUrl()}/dev/codes`)).json();

/** Lists the printed codes. Choosing one moves the simulated position to it and scans it. */
function SimulatedCodeReader({ onCode }: CodeReaderProps) {
  function scanCode(printedCode: PrintedCode): void {
    useSimulatedLocation.setState(printedCode, true);
    onCode(printedCode.code);
  }
  return (
    <List
      query={useQuery({ queryKey: ['printed codes'], queryFn: fetchPrintedCodes, gcTime: 0 })}
      empty={{ icon: 'qr-code-2', title: 'No checkpoints' }}
      renderItem={(item) => (
        <ListCard
          icon="qr-code-2"
          title={item.name}
          details={[item.routeName]}
          onPress={() => scanCode(item)}
        />
      )}
    />
  );
}

export function SwitchableCodeReader(props: CodeReaderProps) {
  return useSimulatedLocation() ? (
    <SimulatedCodeReader {...props} />
  ) : (
    <CameraCodeReader {...props} />
  );
}

function SimulationSwitch() {
  return (
    <SafeAreaView style={{ backgroundColor: usePalette().fill }}>
      <Column style={{ paddingHorizontal: space.page }}>
        <CheckboxRow
          label="Simulate position and scanner"
          isChecked={useSimulatedLocation() !== null}
          onChange={async (isOn) =>
            useSimulatedLocation.setState(
              isOn ? ((await fetchPrintedCodes())[0] ?? null) : null,
              true,
            )
          }
        />
      </Column>
    </SafeAreaView>
  );
}

export function withSimulationSwitch(App: ComponentType): ComponentType {
  return function DevApp() {
    return (
      <Column gap="none" grow>
        <App />
        <SimulationSwitch />
      </Column>
    );
  };
}
