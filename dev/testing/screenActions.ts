import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

export function getButton(name: string | RegExp): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name });
}

export function getSegment(name: string): ReturnType<typeof screen.getByRole> {
  return screen.getByRole(/^(tab|button)$/, { name });
}

/** Presses the buttons in order, and lets the requests of each one settle. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await userEvent.press(getButton(name));
    await advanceTime(0);
  }
}

export async function setFieldText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function selectWeight(categoryName: string, weight: number): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name: `${categoryName} weight ${weight}` }));
  await advanceTime(0);
}
