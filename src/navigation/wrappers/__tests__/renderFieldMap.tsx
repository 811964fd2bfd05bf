import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { useSettingsStore } from '../../../state/settingsStore';
import { advanceTime } from '../../../tests/advanceTime';
import { enterOperation } from '../../../tests/enterOperation';
import { buildSnapshot, SERVER_TIME } from '../../../tests/factories';
import { createFakeDevice } from '../../../tests/fakeDevice';
import { renderWithServices } from '../../../tests/renderWithServices';
import { pressButton } from '../../../tests/userActions';
import { FieldMapWrapper } from '../FieldMapWrapper';
import { OperationInfoWrapper } from '../OperationInfoWrapper';

const Stack = createNativeStackNavigator();

/** Renders the Field Map of a connected player, on a fake clock that starts at `SERVER_TIME`. */
export async function renderFieldMap({
  snapshot = buildSnapshot(),
  device = createFakeDevice(),
} = {}) {
  jest.useFakeTimers({ now: Date.parse(SERVER_TIME) });
  useSettingsStore.getState().setBackgroundSharingEnabled(false);
  enterOperation(snapshot);
  renderWithServices(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="FieldMap" component={FieldMapWrapper} />
        <Stack.Screen name="OperationInfo" component={OperationInfoWrapper} />
      </Stack.Navigator>
    </NavigationContainer>,
    { device }
  );
  await advanceTime(0);
}

/** Presses 49.601, 14.2, which is 111 m north of the own fix. */
export function pressMap(eventName = 'press') {
  fireEvent(screen.getByTestId('field-map'), eventName, {
    nativeEvent: { coordinate: { latitude: 49.601, longitude: 14.2 } },
  });
}

/** Presses a button and lets its request finish. */
export async function pressAndWait(name) {
  await pressButton(name);
  await advanceTime(100);
}
