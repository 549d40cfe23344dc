import { fireEvent, render, screen } from '@testing-library/react-native';
import { SECOND } from '@watchround/core/time';
import { ImageManipulator } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { CameraPreview } from '@/components/device/CameraPreview';
import { Button } from '@/components/ui/Button';
import { exportFile } from '@/lib/services/exportFile';
import { storePhoto } from '@/lib/services/photos';
import { sanitizeFileName } from '@/lib/utils/fileName';
import { advanceTime, pressButton } from '../../support/app/renderApp';

test('shrinking a photo releases each decoded image', async () => {
  void storePhoto('file:///cache/photo.jpg');
  await advanceTime(SECOND);
  const [{ value: context }] = ImageManipulator.manipulate.mock.results;
  const images = await Promise.all(context.renderAsync.mock.results.map(({ value }) => value));
  expect([context, ...images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

test('a download can be repeated after a share sheet that never reports its result', async () => {
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  render(
    <Button
      label="Download"
      onPress={() => exportFile('a.pdf', new ArrayBuffer(1), 'application/pdf')}
    />,
  );
  await pressButton('Download');
  await pressButton('Download');
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test.each([
  ['a long Chinese title', `${'劳'.repeat(200)}.pdf`, `${'劳'.repeat(60)}.pdf`],
  ['reserved characters', 'a/b[1]#2.csv', 'a b 1  2.csv'],
])('a download with %s gets a valid file name', (_, fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test('a camera that fails to start says so, and can be retried', async () => {
  render(<CameraPreview frameShape="square" hint="Aim" testID="camera" />);
  fireEvent(screen.getByTestId('camera'), 'mountError');
  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});
