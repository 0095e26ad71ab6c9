import { fireEvent, render, screen } from '@testing-library/react-native';

import { QrScanner } from './QrScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

test("reports a code's data", () => {
  const onDetect = jest.fn();
  render(<QrScanner isTorchOn={false} onDetect={onDetect} />);
  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'card-1', cornerPoints: [] });
  expect(onDetect).toHaveBeenCalledWith('card-1');
});

test('switches the torch on', () => {
  render(<QrScanner isTorchOn onDetect={jest.fn()} />);
  expect(screen.root.props.enableTorch).toBe(true);
});
