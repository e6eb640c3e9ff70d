// FlashList lays out from native measurements, which Jest lacks. FlatList takes the same props.
import { FlatList } from 'react-native';

export class FlashList<Item> extends FlatList<Item> {
  override scrollToIndex = jest.fn();
}
