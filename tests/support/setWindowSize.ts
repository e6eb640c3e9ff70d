import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const initialWindow = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

/** Resizes the window, as a rotation or Split View does, until the end of the test. */
export function setWindowSize(width: number, height: number): void {
  act(() => Dimensions.set({ window: { ...initialWindow, width, height } }));
}
