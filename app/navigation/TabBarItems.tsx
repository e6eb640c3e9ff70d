import { type StyleProp, View, type ViewStyle } from 'react-native';

import { TabBarItem } from './TabBarItem';
import { TAB_NAMES, type TabSelection } from './tabs';

interface TabBarItemsProps extends TabSelection {
  isInSidebar?: boolean;
  style: StyleProp<ViewStyle>;
}

export function TabBarItems({ selectedTab, onSelect, isInSidebar = false, style }: TabBarItemsProps) {
  return (
    <View role="tablist" style={style}>
      {TAB_NAMES.map((name) => (
        <TabBarItem
          key={name}
          name={name}
          isSelected={name === selectedTab}
          isInSidebar={isInSidebar}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}
