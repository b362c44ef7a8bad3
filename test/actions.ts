import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled control with this role and label, and presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export const pressButton = name => pressControl('button', name);

export const pressTab = name => pressControl('tab', name);

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Fills a `PhotoField`, accepting the default crop. */
export async function addPhoto(source = 'Take a photo') {
  await pressButton('Add a photo');
  await pressButton(source);
  await pressButton('Use photo');
  await screen.findByRole('button', { name: 'Change photo' });
}

export async function fillEntryForm() {
  await addPhoto();
  await fillField('Title', 'All-white corner');
  await fillField('Full name', 'Nguyễn Thuỳ Linh');
  await fillField('Phone number', '0912345678');
}
