import { fireEvent, screen } from '@testing-library/react-native';

import { recordScreenFaults } from './screen-checks';

/** Waits for an enabled control with this role and name, then presses it. */
export async function pressControl(role, name) {
  // Under an open sheet, the last match is the sheet's.
  const control = (await screen.findAllByRole(role, { name, disabled: false })).at(-1);
  recordScreenFaults();
  fireEvent.press(control);
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Replaces the text of a field, then leaves it. */
export async function fillField(label, text) {
  const field = (await screen.findAllByLabelText(label)).at(-1);
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
}

/** Opens a SelectField and chooses an option. */
export async function selectOption(label, optionName) {
  await pressButton(new RegExp(`^${escapeRegExp(label)}`));
  await pressControl('radio', optionName);
}

/** Opens a date or time field and confirms `value`, such as `2027-01-11` or `08:30`. */
export async function pickDateTime(label, value) {
  await pressButton(new RegExp(`^${escapeRegExp(label)}`));
  fireEvent.changeText(await screen.findByLabelText('Date and time picker'), value);
}

function escapeRegExp(text) {
  return text.replace(/[()?.]/g, '\\$&');
}
