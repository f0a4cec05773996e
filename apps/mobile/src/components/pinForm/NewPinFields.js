import { Keyboard } from 'react-native';

import { PinField } from './PinField';

export const NEW_PIN_DEFAULTS = { pin: '', pinConfirmation: '' };

function validateConfirmation(pinConfirmation, { pin }) {
  return pinConfirmation === pin || "The two PINs don't match.";
}

/** A PIN entered twice. `form` is a `useForm` result whose defaults include NEW_PIN_DEFAULTS. */
export function NewPinFields({ form, label = 'New PIN' }) {
  function focusConfirmation() {
    form.clearErrors('pinConfirmation');
    form.setFocus('pinConfirmation');
  }

  return (
    <>
      <PinField control={form.control} name="pin" label={label} onComplete={focusConfirmation} />
      <PinField
        control={form.control}
        name="pinConfirmation"
        label="Repeat PIN"
        validate={validateConfirmation}
        onComplete={Keyboard.dismiss}
      />
    </>
  );
}
