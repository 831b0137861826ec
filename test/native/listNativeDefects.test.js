import { render, screen } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput, View } from 'react-native';
import { listNativeDefects } from './support/listNativeDefects.js';

const ELEMENTS_BY_DEFECT = {
  'text outside Text': <View>{0}</View>,
  'control without a spoken name': <Switch aria-label="Aluminum" />,
  'hides a control': (
    <Pressable>
      <Pressable role="button" aria-label="Remove" />
    </Pressable>
  ),
  'number pad': <TextInput aria-label="Phone" inputMode="tel" />,
  fontWeight: <Text style={{ fontWeight: 'bold' }}>Total</Text>,
  'aria-live': <Text aria-live="polite">1 of 2</Text>,
};

test.each(Object.keys(ELEMENTS_BY_DEFECT))('the route check reports "%s"', (defect) => {
  render(ELEMENTS_BY_DEFECT[defect]);

  expect(listNativeDefects(screen.toJSON())).toEqual([expect.stringContaining(defect)]);
});
