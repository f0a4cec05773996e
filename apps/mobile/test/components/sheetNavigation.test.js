import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { Sheet } from '../../src/components/common/Sheet';
import { finishSheetAnimations } from '../support/renderSheet';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

// A covered screen is hidden from queries, although its modal would still be mounted.
const querySheet = label => screen.queryByLabelText(label, { includeHiddenElements: true });

function TestNavigator({ homeSheet, appSheet }) {
  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">
          {() => <Sheet label="Home sheet" isVisible={false} {...homeSheet} />}
        </Stack.Screen>
        <Stack.Screen name="Join" component={View} />
      </Stack.Navigator>
      <Sheet label="App sheet" isVisible={false} {...appSheet} />
    </NavigationContainer>
  );
}

async function renderAndOpenJoin(props) {
  render(<TestNavigator {...props} />);
  await finishSheetAnimations();
  act(() => navigationRef.navigate('Join'));
  await finishSheetAnimations();
}

beforeEach(() => jest.useFakeTimers());

describe('when another screen covers the screen of an open sheet', () => {
  let onHidden;

  beforeEach(async () => {
    onHidden = jest.fn();
    await renderAndOpenJoin({ homeSheet: { isVisible: true, onHidden } });
  });

  test('the sheet closes', () => {
    expect(querySheet('Home sheet')).not.toBeOnTheScreen();
  });

  test('the sheet returns with its screen', async () => {
    act(() => navigationRef.goBack());
    await finishSheetAnimations();

    expect(screen.getByLabelText('Home sheet')).toBeOnTheScreen();
  });

  test('onHidden is not called', () => {
    expect(onHidden).not.toHaveBeenCalled();
  });

  test('onHidden is called once the owner closes the sheet', async () => {
    screen.rerender(<TestNavigator homeSheet={{ isVisible: false, onHidden }} />);
    await finishSheetAnimations();

    expect(onHidden).toHaveBeenCalledTimes(1);
  });
});

test('a sheet outside the navigator stays open when the screen changes', async () => {
  await renderAndOpenJoin({ appSheet: { isVisible: true } });

  expect(querySheet('App sheet')).toBeOnTheScreen();
});
