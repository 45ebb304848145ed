import { act, fireEvent, screen } from '@testing-library/react-native';

/** Each of these also lets what it set off, such as a save, come to rest. */
export const tap = (element) => act(async () => void fireEvent.press(element));

export const tapId = async (testID) => tap(await screen.findByTestId(testID));

export const tapButton = async (name) => tap(await screen.findByRole('button', { name }));

export const typeInto = (testID, text) => fireEvent.changeText(screen.getByTestId(testID), text);

/** Taps each of these testIDs, which are separated by spaces, in turn. */
export async function tapAll(testIDs) {
  for (const testID of testIDs.split(' ')) await tapId(testID);
}
