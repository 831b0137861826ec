import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { z } from 'zod';
import { Button } from '../../../src/components/Button.js';
import { FormMoneyField } from '../../../src/components/form/FormMoneyField.js';
import { submitForm } from '../../../src/components/form/submitForm.js';
import { useZodForm } from '../../../src/components/form/useZodForm.js';
import { LiveMoneyField } from '../../../src/components/LiveMoneyField.js';
import { Stepper } from '../../../src/components/Stepper.js';

const getInput = () => screen.getByLabelText('Field');
const pressButton = (name) =>
  act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const leaveInput = () => act(async () => fireEvent(getInput(), 'blur'));

function typeText(text) {
  fireEvent(getInput(), 'focus');
  for (let length = 1; length <= text.length; length += 1) {
    fireEvent.changeText(getInput(), text.slice(0, length));
  }
}

/** Renders a controlled field, and returns the array of the values that it commits. */
function renderControlled(initialValue, renderField) {
  const committedValues = [];
  function Controller() {
    const [value, setValue] = useState(initialValue);
    return renderField(value, (nextValue) => {
      committedValues.push(nextValue);
      setValue(nextValue);
    });
  }
  render(<Controller />);
  return committedValues;
}

describe('Button', () => {
  test('ignores a second press while its action is pending', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    render(<Button label="Save" onPress={onPress} />);
    const button = screen.getByRole('button');
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(button).toBeBusy();
  });
});

describe('LiveMoneyField', () => {
  const renderField = (cents, onCommit) => (
    <LiveMoneyField label="Field" cents={cents} onCommit={onCommit} />
  );

  test('commits each new amount without rewriting the typed text', () => {
    const committedValues = renderControlled(0, renderField);
    typeText('12,5');
    expect(committedValues).toEqual([100, 1200, 1250]);
    expect(getInput()).toHaveDisplayValue('12,5');
  });

  test('formats the amount when it is left', async () => {
    renderControlled(0, renderField);
    typeText('$1,200.5');
    await leaveInput();
    expect(getInput()).toHaveDisplayValue('1200.50');
  });
});

describe('Stepper', () => {
  const renderField = (value, onChange) => (
    <Stepper label="Field" value={value} onChange={onChange} />
  );

  test('a typed count above the limit shows a message and restores the previous count', () => {
    const committedValues = renderControlled(3, renderField);
    typeText('1000');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0 to 999');
    expect(committedValues.at(-1)).toBe(3);
  });

  test('a button continues from the typed count', async () => {
    renderControlled(0, renderField);
    typeText('40');
    await pressButton('Increase Field');
    expect(getInput()).toHaveDisplayValue('41');
  });
});

describe('a form', () => {
  const schema = z.object({ cents: z.int().nullable() });

  function MoneyForm({ onValid }) {
    const form = useZodForm(schema, { defaultValues: { cents: null } });
    return (
      <>
        <FormMoneyField form={form} name="cents" label="Field" />
        <Button label="Save" onPress={() => submitForm(form, onValid)} />
      </>
    );
  }

  test('checks a field when it is left, not while it is first typed', async () => {
    render(<MoneyForm />);
    await act(async () => typeText('abc'));
    expect(screen.queryByText(/Enter an amount/)).toBeNull();
    await leaveInput();
    expect(screen.getByText(/Enter an amount/)).toBeVisible();
  });

  test('never submits unparsable text as an empty value', async () => {
    const onValid = jest.fn();
    render(<MoneyForm onValid={onValid} />);
    typeText('abc');
    await pressButton('Save');
    expect(onValid).not.toHaveBeenCalled();
    expect(getInput()).toHaveDisplayValue('abc');
  });

  test("shows a server's message at the field that it names", async () => {
    const error = Object.assign(new Error('Refused'), {
      fields: { cents: 'More than the balance' },
    });
    render(<MoneyForm onValid={() => Promise.reject(error)} />);
    await pressButton('Save');
    expect(screen.getByText('More than the balance')).toBeVisible();
  });
});
