import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AppContext } from '../../src/hooks/appContext';
import { useEditor } from '../../src/hooks/useEditor';
import { createTestAdapters } from '../helpers/createTestAdapters';
import { flushUpdates } from '../helpers/screenActions';

const Stack = createNativeStackNavigator();

test('an editor that is still mounted after its save ignores a second submit', async () => {
  const dependencies = { adapters: await createTestAdapters() };
  const save = jest.fn();
  const { result } = renderHook(() => useEditor({ form: useForm(), save, onSaved() {} }), {
    wrapper: ({ children }) => (
      <AppContext value={dependencies}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Editor">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppContext>
    ),
  });
  await flushUpdates(result.current.submit);

  await flushUpdates(result.current.submit);

  expect(save).toHaveBeenCalledTimes(1);
});
