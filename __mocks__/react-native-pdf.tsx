import { View } from 'react-native';

/** Tests fire its callbacks, such as `pageChanged` and `error`, on the element with this test id. */
export default function Pdf(props: object) {
  return <View testID="pdf" {...props} />;
}
