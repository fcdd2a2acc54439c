import { View } from 'react-native';

/** A native view that draws nothing. A test finds it by `testID`, reads its props and fires its callbacks. */
export function createFakeView(testID) {
  return function FakeView(props) {
    return <View testID={testID} {...props} />;
  };
}
