import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { advanceTime } from './renderApp';

/** Adds what the rubric editor needs of `KeyboardAwareScrollView`, whose mock is a `ScrollView` with no native tag. */
export function mockFormScrollView(): void {
  Object.assign(ScrollView.prototype, { getScrollableNode: () => 1, assureFocusedInputVisible: jest.fn() });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

export async function setFieldText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function selectWeight(categoryName: string, weight: number): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name: `${categoryName} weight ${weight}` }));
  await advanceTime(0);
}
