import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const initialWindow = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

/** Resizes the window until the end of the test, at the default text size instead of the preset's double one. */
export function setWindowSize(width: number, height: number): void {
  act(() => Dimensions.set({ window: { ...initialWindow, width, height, fontScale: 1 } }));
}
