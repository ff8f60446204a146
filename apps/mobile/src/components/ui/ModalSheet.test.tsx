import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { ServicesContext } from '../../hooks/useServices';
import { ModalSheet } from './ModalSheet';
import { SheetHost } from './SheetHost';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function Field({ label }: { label: string }) {
  const [text, setText] = useState('');
  return <TextInput accessibilityLabel={label} value={text} onChangeText={setText} />;
}

function Sheets({ labels }: { labels: string[] }) {
  const [services] = useState(createFakeServices);
  return (
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={INSETS}>
        <ServicesContext value={services}>
          <SheetHost>
            {labels.map((label) => (
              <ModalSheet key={label} label={`${label} sheet`} onClose={() => {}}>
                <Field label={label} />
              </ModalSheet>
            ))}
          </SheetHost>
        </ServicesContext>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>
  );
}

test('a sheet that replaces another starts with its own state', () => {
  jest.useFakeTimers();
  render(<Sheets labels={['First']} />);
  fireEvent.changeText(screen.getByLabelText('First'), 'typed');

  screen.rerender(<Sheets labels={['Second']} />);

  expect(screen.getByLabelText('Second')).toHaveDisplayValue('');
});
