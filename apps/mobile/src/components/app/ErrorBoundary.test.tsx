import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { ServicesContext } from '../../hooks/useServices';
import { ErrorBoundary } from './ErrorBoundary';

test('Try again remounts the children after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFailing = true;
  function Child() {
    if (isFailing) {
      throw new Error('Child failed to render.');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ServicesContext value={createFakeServices()}>
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>
    </ServicesContext>,
  );

  isFailing = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
