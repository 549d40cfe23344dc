import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text, View } from 'react-native';
import { ModalLayer, ModalLayerProvider } from '@/components/ui/ModalLayer';
import { askToDiscard } from '@/lib/stores/questionStore';
import { renderApp } from '../../support/app/renderApp';

const testOnIos = Platform.OS === 'ios' ? test : test.skip;

function Layers({ labels }) {
  return (
    <View>
      <ModalLayerProvider>
        {labels.map((label) => (
          <ModalLayer key={label} label={label}>
            <Text>{label}</Text>
          </ModalLayer>
        ))}
      </ModalLayerProvider>
    </View>
  );
}

test('a layer can replace another in one render', () => {
  render(<Layers labels={['Handover']} />);
  screen.rerender(<Layers labels={['Selfie']} />);
  expect(screen.getByText('Selfie')).toBeOnTheScreen();
  expect(screen.queryByText('Handover', { includeHiddenElements: true })).toBeNull();
});

testOnIos('the layer that opened last covers its sibling', () => {
  render(<Layers labels={['Form']} />);
  screen.rerender(<Layers labels={['Call', 'Form']} />);
  expect(screen.getByText('Call')).toBeOnTheScreen();
  expect(screen.queryByText('Form')).toBeNull();
});

testOnIos('a layer presents no view controller', () => {
  render(<Layers labels={['Form']} />);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test('the back button or escape gesture declines a confirmation', async () => {
  await renderApp('/sync');
  let answer;
  act(() => void (answer = askToDiscard()));
  fireEvent(
    screen.getByRole('button', { name: 'Cancel' }),
    Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose',
  );
  expect(await answer).toBe(false);
});
