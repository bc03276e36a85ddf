import { isValidElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

type SlotComponent = FlatListProps<unknown>['ListHeaderComponent'];

/** FlashList renders an element or a function, and ignores an object such as `memo` returns. */
function dropUnsupportedComponent(component: SlotComponent): SlotComponent {
  return isValidElement(component) || typeof component === 'function' ? component : null;
}

/** Replaces FlashList, which measures native views that Jest does not have. */
export function FlashList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      {...props}
      ListHeaderComponent={dropUnsupportedComponent(props.ListHeaderComponent)}
      ListFooterComponent={dropUnsupportedComponent(props.ListFooterComponent)}
      ListEmptyComponent={dropUnsupportedComponent(props.ListEmptyComponent)}
    />
  );
}
